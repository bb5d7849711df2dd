import type { Tensor } from './ggufWriter';
import { MODEL_SHAPES, type ModelOptions } from './modelOptions';
import { createRandomValues, getQuantizedSize } from './quantization';
import { createScriptedWeights } from './scriptedWeights';
import { FIRST_TEXT_TOKEN_ID } from './vocabulary';

/** Keeps the layers' contribution small beside a scripted embedding. */
const SCRIPTED_RESIDUAL_GAIN = 0.02;

export function buildTensors(
  options: ModelOptions,
  scriptPieces: string[],
  vocabulary: string[],
): Tensor[] {
  const shape = MODEL_SHAPES[options.size];
  const { embeddingLength, feedForwardLength, layerCount } = shape;
  const kvLength = (embeddingLength / shape.headCount) * shape.kvHeadCount;
  const isScripted = options.text !== 'random';
  const residualGain = isScripted
    ? SCRIPTED_RESIDUAL_GAIN / Math.sqrt(layerCount)
    : 1;

  function createNorm(name: string): Tensor {
    return {
      name: `${name}.weight`,
      dimensions: [embeddingLength],
      type: 'F32',
      data: Buffer.from(new Float32Array(embeddingLength).fill(1).buffer),
    };
  }

  function createMatrix(
    name: string,
    rowLength: number,
    rowCount: number,
    gain = 1,
  ): Tensor {
    return {
      name: `${name}.weight`,
      dimensions: [rowLength, rowCount],
      type: 'Q8_0',
      data: createRandomValues(
        rowLength * rowCount,
        gain / Math.sqrt(rowLength),
        `${options.seed} ${name}`,
      ),
    };
  }

  function createLayer(block: string): Tensor[] {
    const width = embeddingLength;
    return [
      createNorm(`${block}.attn_norm`),
      createMatrix(`${block}.attn_q`, width, width),
      createMatrix(`${block}.attn_k`, width, kvLength),
      createMatrix(`${block}.attn_v`, width, kvLength),
      createMatrix(`${block}.attn_output`, width, width, residualGain),
      createNorm(`${block}.ffn_norm`),
      createMatrix(`${block}.ffn_gate`, width, feedForwardLength),
      createMatrix(`${block}.ffn_up`, width, feedForwardLength),
      createMatrix(`${block}.ffn_down`, feedForwardLength, width, residualGain),
    ];
  }

  const tokenCount = vocabulary.length;
  const embedding = createMatrix(
    'token_embd',
    embeddingLength,
    tokenCount,
    Math.sqrt(embeddingLength),
  );
  const output = createMatrix('output', embeddingLength, tokenCount);
  if (isScripted) {
    const weights = createScriptedWeights({
      scriptPieces,
      vocabulary,
      embeddingLength,
      stopsAtEnd: options.stopsAtEnd,
    });
    embedding.data = weights.embedding;
    output.data = weights.output;
  } else {
    // A zero logit keeps control and byte tokens out of the top-k, so the text is valid and never ends.
    const endOffset = getQuantizedSize(FIRST_TEXT_TOKEN_ID * embeddingLength);
    output.data.fill(0, 0, endOffset);
  }

  const layers = Array.from({ length: layerCount }, (_, index) =>
    createLayer(`blk.${index}`),
  );
  return [embedding, createNorm('output_norm'), output, ...layers.flat()];
}
