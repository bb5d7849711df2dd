import { getQuantizationFromFileName } from '../../src/models/quantization';

it.each([
  ['model-Q4_K_M.gguf', 'Q4_K_M'],
  ['model.q8_0.GGUF', 'Q8_0'],
  ['tiny-q4.gguf', 'Q4'],
  ['model-UD-Q4_K_XL.gguf', 'Q4_K_XL'],
  ['model_iq2_xxs_imatrix.gguf', 'IQ2_XXS'],
  ['model-Q4_0_4_8.gguf', 'Q4_0_4_8'],
  ['model-bf16.gguf', 'BF16'],
  ['model-fp16.gguf', 'F16'],
  ['model-f16-Q6_K.gguf', 'Q6_K'],
  ['Q5_K_S/model-00001-of-00002.gguf', 'Q5_K_S'],
  ['seq2seq-qwen2.gguf', null],
])('reads %s as %s', (name, quantization) => {
  expect(getQuantizationFromFileName(name)).toBe(quantization);
});
