/** The values of `general.file_type` (`llama_ftype` in llama.h). */
const QUANTIZATION_BY_FILE_TYPE: Record<number, string | undefined> = {
  0: 'F32',
  1: 'F16',
  2: 'Q4_0',
  3: 'Q4_1',
  7: 'Q8_0',
  8: 'Q5_0',
  9: 'Q5_1',
  10: 'Q2_K',
  11: 'Q3_K_S',
  12: 'Q3_K_M',
  13: 'Q3_K_L',
  14: 'Q4_K_S',
  15: 'Q4_K_M',
  16: 'Q5_K_S',
  17: 'Q5_K_M',
  18: 'Q6_K',
  19: 'IQ2_XXS',
  20: 'IQ2_XS',
  21: 'Q2_K_S',
  22: 'IQ3_XS',
  23: 'IQ3_XXS',
  24: 'IQ1_S',
  25: 'IQ4_NL',
  26: 'IQ3_S',
  27: 'IQ3_M',
  28: 'IQ2_S',
  29: 'IQ2_M',
  30: 'IQ4_XS',
  31: 'IQ1_M',
  32: 'BF16',
  36: 'TQ1_0',
  37: 'TQ2_0',
  38: 'MXFP4_MOE',
  39: 'NVFP4',
  40: 'Q1_0',
  41: 'Q2_0',
};

const QUANTIZATION_PATTERN =
  /(?:^|[^A-Z0-9])([IT]?Q[1-8](?:_(?:XXS|XS|XL|NL|[KSML0148]))*|BF16|FP?16|FP?32|MXFP4(?:_MOE)?|NVFP4)(?![A-Z0-9])/g;

export function getQuantizationFromFileType(fileType: number): string | null {
  return QUANTIZATION_BY_FILE_TYPE[fileType] ?? null;
}

/** Returns the last quantization label in `name`: "Q4_K_M" for "model-f16.q4_k_m.gguf". */
export function getQuantizationFromFileName(name: string): string | null {
  const matches = [...name.toUpperCase().matchAll(QUANTIZATION_PATTERN)];
  return matches.pop()?.[1]?.replace(/^FP/, 'F') ?? null;
}
