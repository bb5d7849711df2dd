import { v4 as createUuid } from 'uuid';
import { summarizeRun } from '../../src/benchmark/analysis/summarizeRun';
import { buildRunRows } from '../../src/benchmark/plan/buildRunRows';
import { DEFAULT_LOAD_SETTINGS } from '../../src/types/loadSettings';
import type { ModelTarget } from '../../src/types/model';
import {
  DEFAULT_PLAN_SETTINGS,
  planSettingsSchema,
  type BenchmarkPlan,
} from '../../src/types/plan';
import type { TargetResult } from '../../src/types/result';
import type { BenchmarkRun } from '../../src/types/run';
import { TEST_DEVICE, TEST_POWER_STATE } from '../fakes/fakeDevice';

const CREATED_AT = '2026-01-04T18:02:00.000Z';

export function buildModel(overrides: Partial<ModelTarget> = {}): ModelTarget {
  const id = overrides.id ?? createUuid();
  return {
    ...DEFAULT_LOAD_SETTINGS,
    id,
    displayName: 'Aster 1B',
    source: 'local',
    sourceUrl: null,
    repoId: null,
    fileName: 'aster-1b-q4_0.gguf',
    format: 'gguf',
    quantization: 'Q4_0',
    sizeBytes: 760_000_000,
    localPath: `${id}.gguf`,
    sha256: id.replaceAll('-', '').repeat(2),
    state: 'ready',
    progress: 1,
    errorMessage: null,
    errorDetail: null,
    metadata: null,
    lastGpuLayers: DEFAULT_LOAD_SETTINGS.gpuLayers,
    ignoreMemoryLimit: false,
    memoryKillSettings: [],
    measuredPeak: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlan(
  overrides: Partial<BenchmarkPlan> = {},
): BenchmarkPlan {
  return {
    ...DEFAULT_PLAN_SETTINGS,
    id: createUuid(),
    name: 'Support reply',
    prompt: 'Write a short reply to a customer whose order arrived late.',
    maxTokens: 16,
    repeats: 1,
    targetIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds a completed one-row run. Its summaries are empty unless overridden; see `buildRunDetail`. */
function buildRun(overrides: Partial<BenchmarkRun> = {}): BenchmarkRun {
  const model = buildModel();
  const plan = buildPlan({ targetIds: [model.id] });
  const rows = overrides.rows ?? buildRunRows(plan, [model]);
  const planSettings = overrides.planSettings ?? planSettingsSchema.parse(plan);
  return {
    id: createUuid(),
    planId: plan.id,
    planNameSnapshot: plan.name,
    promptSnapshot: plan.prompt,
    planSettings,
    deviceId: TEST_DEVICE.id,
    environment: {
      device: TEST_DEVICE,
      appVersion: '1.0.0',
      engineVersion: 'llama.cpp b10256',
      engineSystemInfo: null,
      isDebugBuild: false,
      powerStart: TEST_POWER_STATE,
      powerEnd: TEST_POWER_STATE,
    },
    rows,
    status: 'completed',
    stopReason: null,
    stopMessage: null,
    activeMeasurement: null,
    ...summarizeRun({ rows, planSettings }, []),
    startedAt: CREATED_AT,
    endedAt: '2026-01-04T18:04:00.000Z',
    countsTowardFree: false,
    ...overrides,
  };
}

/** Builds an ok result of 256 tokens at about 40 tok/s. */
export function buildResult(
  overrides: Partial<TargetResult> = {},
): TargetResult {
  return {
    id: createUuid(),
    runId: createUuid(),
    targetId: createUuid(),
    rowIndex: 0,
    targetNameSnapshot: 'Aster 1B',
    repeatIndex: 0,
    status: 'ok',
    error: null,
    failureKind: null,
    failureStage: null,
    startedAt: CREATED_AT,
    cooldownMs: 0,
    loadMs: 820,
    firstTokenMs: 164,
    generationMs: 6400,
    promptTokens: 32,
    outputTokens: 256,
    tokensPerSec: 40,
    decodeTokensPerSec: 255 / 6.4,
    isTimingCorrected: false,
    enginePromptMs: 160,
    enginePromptTokensPerSec: 200,
    engineDecodeTokensPerSec: 255 / 6.4,
    peakMemoryMB: 1090,
    memoryDetail: null,
    thermalStart: 'nominal',
    thermalEnd: 'nominal',
    timeSeries: [],
    usedGpu: true,
    cpuReason: null,
    requestedSettings: DEFAULT_LOAD_SETTINGS,
    effectiveSettings: DEFAULT_LOAD_SETTINGS,
    outputText:
      "Hello, and thank you for letting us know. We're sorry your order arrived later than promised.",
    stopReason: 'maxTokens',
    ...overrides,
  };
}

interface RunDetailOptions {
  plan: BenchmarkPlan;
  models: ModelTarget[];
  run?: Partial<BenchmarkRun>;
  getResultOverrides?(
    rowIndex: number,
    repeatIndex: number,
  ): Partial<TargetResult>;
}

/** Builds a run of `plan` with one result for each row and repeat, and the summaries of those results. */
export function buildRunDetail({
  plan,
  models,
  run: runOverrides,
  getResultOverrides,
}: RunDetailOptions) {
  const run = buildRun({
    planId: plan.id,
    planNameSnapshot: plan.name,
    promptSnapshot: plan.prompt,
    planSettings: planSettingsSchema.parse(plan),
    rows: buildRunRows(plan, models),
    ...runOverrides,
  });
  const results = run.rows.flatMap((row, rowIndex) =>
    Array.from({ length: plan.repeats }, (_, repeatIndex) =>
      buildResult({
        runId: run.id,
        targetId: row.targetId,
        targetNameSnapshot: row.targetName,
        rowIndex,
        repeatIndex,
        requestedSettings: row.loadSettings,
        effectiveSettings: row.loadSettings,
        ...getResultOverrides?.(rowIndex, repeatIndex),
      }),
    ),
  );
  return { run: { ...run, ...summarizeRun(run, results) }, results };
}
