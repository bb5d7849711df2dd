import { orderMeasurements } from '../../../src/benchmark/runner/measurementOrder';
import {
  endRun,
  type RunEnding,
} from '../../../src/benchmark/runner/runRecords';
import { MAX_TIME_SERIES_POINTS } from '../../../src/benchmark/runner/timing/timeSeries';
import type { ModelTarget } from '../../../src/types/model';
import type { BenchmarkPlan } from '../../../src/types/plan';
import type { TargetResult } from '../../../src/types/result';
import type { BenchmarkRun } from '../../../src/types/run';
import type { ThermalState } from '../../../src/types/thermal';
import { buildPlan, buildResult, buildRunDetail } from '../../support/records';

/** The typical figures of one row. */
export interface RowProfile {
  tokensPerSec: number;
  loadMs: number;
  firstTokenMs: number;
  peakMemoryMB: number;
  /** Replaces the simulated fields of a repeat. */
  getOverrides?(repeatIndex: number): Partial<TargetResult>;
}

export interface RunSimulation {
  models: ModelTarget[];
  /** One for each row. */
  profiles: RowProfile[];
  plan?: Partial<BenchmarkPlan>;
  run?: Partial<BenchmarkRun>;
  /** Divides the run into equal periods. Each state above nominal costs speed. */
  thermalStates?: ThermalState[];
  ending?: RunEnding;
  /** The measurements after these are skipped. */
  measurementCount?: number;
}

const BASELINE_MEMORY_MB = 140;
const PROMPT_TOKENS = 38;
const SPEED_FACTORS = { nominal: 1, fair: 0.93, serious: 0.74, critical: 0.6 };

/** Returns a deterministic factor within 2% of 1. */
function getNoiseFactor(index: number): number {
  return 1 + 0.02 * Math.sin(index * 2.4);
}

function simulateMeasurement(
  profile: RowProfile,
  conditions: { index: number; startMs: number; state: ThermalState },
  outputTokens: number,
) {
  const { index, startMs, state: thermalState } = conditions;
  const rate =
    profile.tokensPerSec * getNoiseFactor(index) * SPEED_FACTORS[thermalState];
  const loadMs = Math.round(profile.loadMs * getNoiseFactor(index + 1));
  const firstTokenMs = Math.round(
    profile.firstTokenMs * getNoiseFactor(index + 2),
  );
  const generationMs = Math.round((outputTokens * 1000) / rate);
  const durationMs = loadMs + firstTokenMs + generationMs;
  const peakMemoryMB = profile.peakMemoryMB + (index % 4) * 3;
  const timeSeries = Array.from({ length: MAX_TIME_SERIES_POINTS }, (_, at) => {
    const elapsedMs = (durationMs * at) / (MAX_TIME_SERIES_POINTS - 1);
    const isGenerating = elapsedMs > loadMs + firstTokenMs;
    const loadedRatio = Math.min(1, elapsedMs / loadMs);
    return {
      runTimeMs: Math.round(startMs + elapsedMs),
      tokensPerSec: isGenerating
        ? rate * getNoiseFactor(index + at / 23)
        : null,
      memoryMB: Math.round(
        BASELINE_MEMORY_MB + (peakMemoryMB - BASELINE_MEMORY_MB) * loadedRatio,
      ),
      thermalState,
    };
  });
  const decodeTokensPerSec = ((outputTokens - 1) * 1000) / generationMs;
  return {
    loadMs,
    firstTokenMs,
    generationMs,
    promptTokens: PROMPT_TOKENS,
    outputTokens,
    tokensPerSec: (outputTokens * 1000) / generationMs,
    decodeTokensPerSec,
    engineDecodeTokensPerSec: decodeTokensPerSec,
    enginePromptTokensPerSec: (PROMPT_TOKENS * 1010) / firstTokenMs,
    peakMemoryMB,
    thermalStart: thermalState,
    thermalEnd: thermalState,
    timeSeries,
  } satisfies Partial<TargetResult>;
}

/** Builds the records that the runner would store for rows with these profiles. */
export function simulateRun(simulation: RunSimulation) {
  const { models, profiles, thermalStates = ['nominal'] } = simulation;
  const targetIds = models.map(model => model.id);
  const plan = buildPlan({
    maxTokens: 256,
    repeats: 3,
    targetIds,
    ...simulation.plan,
  });
  const { run } = buildRunDetail({ plan, models, run: simulation.run });
  const keys = orderMeasurements(
    profiles.map(() => 'fits'),
    plan.repeats,
  ).slice(0, simulation.measurementCount);
  let startMs = 0;
  const results = keys.map((key, index) => {
    const row = run.rows[key.rowIndex]!;
    const profile = profiles[key.rowIndex]!;
    const state =
      thermalStates[Math.floor((index / keys.length) * thermalStates.length)]!;
    const result = buildResult({
      ...key,
      runId: run.id,
      targetId: row.targetId,
      targetNameSnapshot: row.targetName,
      usedGpu: row.loadSettings.gpuLayers > 0,
      requestedSettings: row.loadSettings,
      effectiveSettings: row.loadSettings,
      ...simulateMeasurement(
        profile,
        { index, startMs, state },
        plan.maxTokens,
      ),
      ...profile.getOverrides?.(key.repeatIndex),
    });
    startMs = (result.timeSeries.at(-1)?.runTimeMs ?? startMs) + 500;
    return result;
  });
  const ending = simulation.ending ?? { reason: 'completed' };
  return { models, plan, ...endRun(run, results, ending) };
}

export type SimulatedRun = ReturnType<typeof simulateRun>;
