import { subHours } from 'date-fns/subHours';
import { v4 as createUuid } from 'uuid';
import type { TargetResult } from '../../../src/types/result';
import { buildModel } from '../../support/records';
import {
  simulateRun,
  type RowProfile,
  type RunSimulation,
} from './simulateRun';

export const ASTER = buildModel();
export const BIRCH = buildModel({
  displayName: 'Birch 3B',
  fileName: 'birch-3b-q4_0.gguf',
  sizeBytes: 1_920_000_000,
  gpuLayers: 0,
});
const CEDAR = buildModel({
  displayName: 'Cedar 8B',
  fileName: 'cedar-8b-q8_0.gguf',
  quantization: 'Q8_0',
  sizeBytes: 8_540_000_000,
});

export const REPLY_TEXT =
  "Hello, and thank you for letting us know. We're sorry your order arrived later than promised. We have refunded the delivery charge, and you should see it within three working days.";

export const OUT_OF_MEMORY_FIELDS: Partial<TargetResult> = {
  status: 'failed',
  failureKind: 'oom',
  failureStage: 'loading',
  error:
    'Not enough memory: it needs about 5.6 GB and 4.6 GB was free. Try a smaller quantization or a shorter context.',
  outputText: '',
  timeSeries: [],
};

export const ASTER_PROFILE: RowProfile = {
  tokensPerSec: 41.2,
  loadMs: 820,
  firstTokenMs: 164,
  peakMemoryMB: 1090,
  getOverrides: () => ({ outputText: REPLY_TEXT }),
};
export const BIRCH_PROFILE: RowProfile = {
  tokensPerSec: 18.7,
  loadMs: 2140,
  firstTokenMs: 412,
  peakMemoryMB: 2610,
};
export const FAILED_PROFILE: RowProfile = {
  ...BIRCH_PROFILE,
  getOverrides: () => OUT_OF_MEMORY_FIELDS,
};

export function getTimeHoursAgo(hourCount: number): string {
  return subHours(new Date(), hourCount).toISOString();
}

const SUPPORT_PLAN_ID = createUuid();

/** Simulates "Support reply": a GPU target, a CPU target and one that fails to load. */
export function simulateSupportRun(overrides: Partial<RunSimulation> = {}) {
  return simulateRun({
    models: [ASTER, BIRCH, CEDAR],
    profiles: [ASTER_PROFILE, BIRCH_PROFILE, FAILED_PROFILE],
    ...overrides,
    plan: { id: SUPPORT_PLAN_ID, ...overrides.plan },
    run: { startedAt: getTimeHoursAgo(0), ...overrides.run },
  });
}

const LONG_NAME_MODELS = [
  'Q2_K_S',
  'Q3_K_M',
  'Q4_K_S',
  'Q4_K_M',
  'Q5_K_M',
  'IQ4_XS',
].map(quantization =>
  buildModel({
    displayName: `Dogwood-7B-Instruct-Multilingual-Long-Context-v2.5-it-${quantization}`,
    quantization,
  }),
);

const LONG_TEXT = Array.from(
  { length: 90 },
  (_, index) => `Case ${index + 1}. ${REPLY_TEXT}`,
).join('\n\n');

/** Simulates the largest plan: 6 targets with 60-character names, 10 repeats and 4,096 tokens. */
export function simulateLargestRun(hoursAgo = 0, speedFactor = 1) {
  return simulateRun({
    models: LONG_NAME_MODELS,
    profiles: LONG_NAME_MODELS.map((_, index) => ({
      tokensPerSec: (19 - index * 2.2) * speedFactor,
      loadMs: 3900 + index * 1400,
      firstTokenMs: 880 + index * 130,
      peakMemoryMB: 2900 + index * 480,
      getOverrides: repeatIndex => ({
        outputText: LONG_TEXT.replace('Case 60.', `Case ${repeatIndex}.`),
      }),
    })),
    plan: {
      name: 'Sustained generation on every quantization of the 7B model 2',
      repeats: 10,
      maxTokens: 4096,
    },
    run: { startedAt: getTimeHoursAgo(hoursAgo) },
    thermalStates: ['nominal', 'fair', 'fair', 'serious'],
  });
}

/** Simulates 12 rows: two targets with six thread counts each. */
export function simulateSweepRun() {
  const speedFactors = [0.32, 0.58, 0.8, 1, 0.84, 0.7];
  return simulateRun({
    models: [{ ...ASTER, gpuLayers: 0 }, BIRCH],
    profiles: [ASTER_PROFILE, BIRCH_PROFILE].flatMap(profile =>
      speedFactors.map(factor => ({
        ...profile,
        tokensPerSec: profile.tokensPerSec * factor,
        firstTokenMs: profile.firstTokenMs / factor,
      })),
    ),
    plan: {
      name: 'Thread count',
      sweep: { parameter: 'threadCount', values: [1, 2, 3, 4, 5, 6] },
    },
    run: { startedAt: getTimeHoursAgo(0) },
  });
}
