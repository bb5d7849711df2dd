import { getQuantizedSize, quantizeValues } from './quantization';
import { EOS_TOKEN_ID } from './vocabulary';

const NEXT_TOKEN_LOGIT = 40;
/** Relative logit of skipping a sentence, which lets temperature and seed change the text. */
const ALTERNATIVE_WEIGHT = 0.96;

interface ScriptedWeightsOptions {
  scriptPieces: string[];
  vocabulary: string[];
  embeddingLength: number;
  stopsAtEnd: boolean;
}

/** Rows of a Hadamard matrix are mutually orthogonal. `order` is a power of two. */
function getHadamardValue(row: number, column: number, order: number): number {
  if (order === 1) {
    return 1;
  }
  const half = order / 2;
  const sign = row >= half && column >= half ? -1 : 1;
  return sign * getHadamardValue(row % half, column % half, half);
}

/**
 * Returns Q8_0 embedding and output matrices that make a model recite the
 * script. Script token `i` is embedded as Hadamard row `i + 1` and every other
 * token as row 0. A token's output row matches the embeddings of its predecessors.
 */
export function createScriptedWeights({
  scriptPieces,
  vocabulary,
  embeddingLength,
  stopsAtEnd,
}: ScriptedWeightsOptions): { embedding: Buffer; output: Buffer } {
  const order = 2 ** Math.floor(Math.log2(embeddingLength));
  const lastRow = scriptPieces.length;
  if (lastRow >= order) {
    throw new Error(`Script has ${lastRow} tokens; the limit is ${order - 1}.`);
  }

  function encodeRowSum(terms: [row: number, weight: number][], scale: number) {
    const values = Array.from({ length: embeddingLength }, (_, column) =>
      terms.reduce(
        (sum, [row, weight]) =>
          sum + scale * weight * getHadamardValue(row, column, order),
        0,
      ),
    );
    return quantizeValues(values.fill(0, order));
  }

  const rowBytes = getQuantizedSize(embeddingLength);
  const matrixBytes = rowBytes * vocabulary.length;
  const embedding = Buffer.alloc(matrixBytes, encodeRowSum([[0, 1]], 1));
  const output = Buffer.alloc(matrixBytes);
  const outputScale = NEXT_TOKEN_LOGIT / Math.sqrt(order * embeddingLength);

  let previousSentenceRow: number | null = null;
  scriptPieces.forEach((piece, index) => {
    const predecessors: [number, number][] = [[index, 1]];
    if (index === 0 && !stopsAtEnd) {
      predecessors.push([lastRow, 1]);
    }
    if (scriptPieces[index - 1]?.endsWith('.')) {
      if (previousSentenceRow !== null) {
        predecessors.push([previousSentenceRow, ALTERNATIVE_WEIGHT]);
      }
      previousSentenceRow = index;
    }
    const offset = vocabulary.indexOf(piece) * rowBytes;
    embedding.set(encodeRowSum([[index + 1, 1]], 1), offset);
    output.set(encodeRowSum(predecessors, outputScale), offset);
  });
  if (stopsAtEnd) {
    const offset = EOS_TOKEN_ID * rowBytes;
    output.set(encodeRowSum([[lastRow, 1]], outputScale), offset);
  }
  return { embedding, output };
}
