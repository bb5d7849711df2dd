import { DEFAULT_LOAD_SETTINGS } from '../../../src/types/loadSettings';
import type { ModelTarget } from '../../../src/types/model';
import { buildModel, buildPlan, buildRunDetail } from '../../support/records';
import type { PreviewSeed } from '../seedPreview';

export const LONG_NAME =
  'Meridian-Coder-Instruct-Distilled-14B-2026-Preview-IQ4_XS-v2';
const LONG_PLAN_NAME =
  'Summarize a long support thread and extract its action items';

const ASTER = buildModel({
  source: 'hub',
  sourceUrl:
    'https://hub.example.com/acme/aster-1b/resolve/main/aster-1b-q4_0.gguf',
  metadata: {
    architecture: 'llama',
    parameterCount: 1_240_000_000,
    trainedContextLength: 131_072,
    layerCount: 16,
    kvCache: {
      contextValuesPerToken: 16_384,
      windowValuesPerToken: 0,
      windowLength: 0,
    },
    headerBytes: 7_800_000,
    hasChatTemplate: true,
  },
  measuredPeak: { peakMemoryMB: 1090, loadSettings: DEFAULT_LOAD_SETTINGS },
});

function buildSizedModel(
  displayName: string,
  sizeBytes: number,
  overrides?: Partial<ModelTarget>,
) {
  return buildModel({
    displayName,
    sizeBytes,
    quantization: 'Q4_K_M',
    fileName: `${displayName.replace(' ', '-')}.gguf`,
    ...overrides,
  });
}

export const MODELS = [
  ASTER,
  buildSizedModel('Birch 3B', 2.0e9, { gpuLayers: 0 }),
  buildSizedModel('Cedar 8B', 4.9e9),
];

/** Seven, so that a plan with six targets leaves one disabled. */
const MANY_MODELS = [
  ...MODELS,
  buildSizedModel(LONG_NAME, 9.1e9, {
    quantization: 'IQ4_XS',
    memoryKillSettings: [DEFAULT_LOAD_SETTINGS],
  }),
  buildSizedModel('Dahlia 2B', 1.3e9),
  buildSizedModel('Elm 0.5B', 0.4e9),
  buildSizedModel('Fern 4B', 2.5e9),
];

export const UNUSABLE_MODELS = [
  buildSizedModel('notes.bin', 0, {
    state: 'unsupported',
    fileName: 'notes.bin',
    sha256: null,
    quantization: null,
    errorMessage: 'Format not supported',
  }),
  buildSizedModel('Ginkgo 7B', 4.1e9, {
    state: 'failed',
    source: 'url',
    sourceUrl: 'https://files.example.com/ginkgo-7b.gguf',
    errorMessage: 'The file is incomplete',
    errorDetail: 'It ends before its last tensor. Retry downloads it again.',
  }),
  buildSizedModel('Hazel 3B', 1.9e9, {
    state: 'downloading',
    source: 'url',
    sourceUrl: 'https://files.example.com/hazel-3b.gguf',
  }),
];

const getIds = (models: ModelTarget[]) => models.map(({ id }) => id);

const SUPPORT_PLAN = buildPlan({
  targetIds: getIds(MODELS),
  maxTokens: 256,
  repeats: 3,
});

export const LONG_PLAN = buildPlan({
  name: LONG_PLAN_NAME,
  prompt: 'Summarize the thread below and list who does what by when. '.repeat(
    135,
  ),
  targetIds: getIds(MANY_MODELS.slice(0, 6)),
  systemPrompt: 'Answer in one paragraph.',
  enableThinking: true,
  fixedCooldownMs: 30_000,
  requirements: {
    minTokensPerSec: 15,
    maxFirstTokenMs: 800,
    maxReplyMs: null,
    maxMemoryMB: null,
  },
  sweep: { parameter: 'threadCount', values: [2, 4] },
});

export const SUPPORT_RUN = buildRunDetail({
  plan: SUPPORT_PLAN,
  models: MODELS,
  getResultOverrides(rowIndex, repeatIndex) {
    const generationMs = 6200 * (rowIndex + 1) + 40 * repeatIndex;
    return {
      generationMs,
      tokensPerSec: 256_000 / generationMs,
      decodeTokensPerSec: 255_000 / generationMs,
    };
  },
});

export const TYPICAL_SEED: PreviewSeed = {
  models: MODELS,
  plans: [
    SUPPORT_PLAN,
    buildPlan({
      name: 'JSON extraction',
      targetIds: getIds(MODELS.slice(0, 2)),
    }),
  ],
  runs: [SUPPORT_RUN],
};

export const CROWDED_SEED: PreviewSeed = {
  models: MANY_MODELS,
  plans: [
    LONG_PLAN,
    ...Array.from({ length: 8 }, (_, index) =>
      buildPlan({ name: `Plan ${index + 1}` }),
    ),
  ],
  isPremium: true,
};
