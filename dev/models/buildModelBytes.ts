import { buildTensors } from './buildTensors';
import {
  createArrayValue,
  createFloat32Value,
  createInt32Value,
  createStringValue,
  createUint32Value,
  encodeGguf,
  type MetadataValue,
} from './ggufWriter';
import {
  DEFAULT_MODEL_OPTIONS,
  MODEL_SHAPES,
  type ModelOptions,
} from './modelOptions';
import { MULTI_BYTE_TEXT, READABLE_TEXT, splitScript } from './scripts';
import {
  BOS_TOKEN_ID,
  buildVocabulary,
  EOS_TOKEN_ID,
  getTokenType,
} from './vocabulary';

const TRAINED_CONTEXT_LENGTH = 32_768;
const FILE_TYPE_Q8_0 = 7;
const TRUNCATED_HEADER_BYTES = 1000;
const CHAT_TEMPLATE =
  "{% for message in messages %}{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}{% endif %}";

function buildMetadata(
  { architecture, hasChatTemplate, size }: ModelOptions,
  vocabulary: string[],
): Record<string, MetadataValue> {
  const shape = MODEL_SHAPES[size];
  const hyperparameters = {
    context_length: createUint32Value(TRAINED_CONTEXT_LENGTH),
    embedding_length: createUint32Value(shape.embeddingLength),
    block_count: createUint32Value(shape.layerCount),
    feed_forward_length: createUint32Value(shape.feedForwardLength),
    'attention.head_count': createUint32Value(shape.headCount),
    'attention.head_count_kv': createUint32Value(shape.kvHeadCount),
    'attention.layer_norm_rms_epsilon': createFloat32Value(1e-5),
  };
  return {
    'general.architecture': createStringValue(architecture),
    'general.file_type': createUint32Value(FILE_TYPE_Q8_0),
    ...Object.fromEntries(
      Object.entries(hyperparameters).map(([key, value]) => [
        `${architecture}.${key}`,
        value,
      ]),
    ),
    'tokenizer.ggml.model': createStringValue('llama'),
    'tokenizer.ggml.tokens': createArrayValue(
      vocabulary.map(createStringValue),
    ),
    'tokenizer.ggml.scores': createArrayValue(
      vocabulary.map((_, tokenId) => createFloat32Value(-tokenId)),
    ),
    'tokenizer.ggml.token_type': createArrayValue(
      vocabulary.map((_, tokenId) => createInt32Value(getTokenType(tokenId))),
    ),
    'tokenizer.ggml.bos_token_id': createUint32Value(BOS_TOKEN_ID),
    'tokenizer.ggml.eos_token_id': createUint32Value(EOS_TOKEN_ID),
    ...(hasChatTemplate && {
      'tokenizer.chat_template': createStringValue(CHAT_TEMPLATE),
    }),
  };
}

/** Returns a llama-architecture GGUF file. Equal options give equal bytes. */
export function buildModelBytes(overrides: Partial<ModelOptions> = {}): Buffer {
  const options = { ...DEFAULT_MODEL_OPTIONS, ...overrides };
  const scriptPieces = splitScript(
    options.text === 'multiByte' ? MULTI_BYTE_TEXT : READABLE_TEXT,
  );
  const { vocabularySize } = MODEL_SHAPES[options.size];
  const vocabulary = buildVocabulary(scriptPieces, vocabularySize);
  const tensors = buildTensors(options, scriptPieces, vocabulary);
  const bytes = encodeGguf(
    buildMetadata(options, vocabulary),
    options.defect === 'missingTensor' ? tensors.slice(0, -1) : tensors,
  );

  switch (options.defect) {
    case 'truncatedHeader':
      return bytes.subarray(0, TRUNCATED_HEADER_BYTES);
    case 'truncatedData':
      return bytes.subarray(0, bytes.length / 2);
    default:
      return bytes;
  }
}
