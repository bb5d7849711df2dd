import type { RowReport } from '../../benchmark/analysis/rowReports';
import { formatSpokenMetric } from '../../benchmark/metrics/formatMetric';
import {
  BACKEND_LABELS,
  getBackendLabel,
  OUTPUT_DEFECT_LABELS,
} from '../../benchmark/metrics/resultLabels';
import type { BenchmarkRun } from '../../types/run';
import { formatCount } from '../../utils/formatQuantity';

/** The standing of a sweep row that leads its target. Only `best` leads beyond the noise. */
export type SweepStanding = 'best' | 'ahead';

export const ROW_TIMING_KEYS = [
  'loadMs',
  'firstTokenMs',
  'generationMs',
] as const;

/** A row that asked for the CPU needs no explanation. */
function getCpuReason({ row, summary }: RowReport): string | null {
  return row.loadSettings.gpuLayers > 0 ? summary.cpuReason : null;
}

/** Returns the reason why every measured row ran on the CPU, if they have the same one. */
export function findSharedCpuReason(
  measuredReports: RowReport[],
): string | null {
  const reasons = new Set(measuredReports.map(getCpuReason));
  return reasons.size === 1 ? ([...reasons][0] ?? null) : null;
}

/** Returns the facts that qualify a row's figures. */
export function listRowRemarks(
  report: RowReport,
  isCpuReasonShared: boolean,
): string[] {
  const { summary } = report;
  const { backend, otherBackendCount, failedCount, skippedCount } = summary;
  const { output, metrics, failure } = summary;
  const otherBackend = BACKEND_LABELS[backend === 'gpu' ? 'cpu' : 'gpu'];
  const outputLength = formatCount(
    Math.round(metrics.outputTokens?.median ?? 0),
    'token',
  );
  return [
    otherBackendCount > 0 &&
      `${formatCount(otherBackendCount, 'repeat')} ran on the ${otherBackend}, not counted in these figures.`,
    !isCpuReasonShared && getCpuReason(report),
    output?.stopReason === 'endOfText' &&
      `The model ended its reply after ${outputLength}.`,
    output?.stopReason === 'contextFull' &&
      `The context was full after ${outputLength}.`,
    failure &&
      `${formatCount(failedCount, 'repeat')} failed. ${failure.message}`,
    skippedCount > 0 && `${formatCount(skippedCount, 'repeat')} skipped.`,
  ].filter(remark => typeof remark === 'string');
}

export function getSweepStanding(
  { comparison }: BenchmarkRun,
  rowIndex: number,
): SweepStanding | null {
  const ranking = comparison.sweepRankings.find(
    ({ leaderRowIndex }) => leaderRowIndex === rowIndex,
  );
  if (!ranking?.rival) {
    return null;
  }
  return ranking.verdict === 'significant' ? 'best' : 'ahead';
}

/** Says how many repeats the figures cover, which can differ between rows. */
export function describeRepeatCount(measuredReports: RowReport[]): string {
  const counts = measuredReports.map(
    ({ summary }) => summary.okCount - summary.otherBackendCount,
  );
  const [min, max] = [Math.min(...counts), Math.max(...counts)];
  if (min !== max) {
    return `Median of ${min} to ${max}`;
  }
  return max === 1 ? '1 repeat' : `Median of ${max}`;
}

/** Returns a measured row as one sentence. */
export function describeRow(
  { label, summary }: RowReport,
  standing: SweepStanding | null,
): string {
  const defect = summary.output?.defect;
  const clauses = [
    ...(['tokensPerSec', ...ROW_TIMING_KEYS] as const).map(key =>
      formatSpokenMetric(key, summary.metrics[key]?.median),
    ),
    standing === 'best' && 'best settings',
    standing === 'ahead' && 'ahead but not confirmed',
    defect && OUTPUT_DEFECT_LABELS[defect].toLowerCase(),
  ].filter(Boolean);
  return `${label} on the ${getBackendLabel(summary)}: ${clauses.join(', ')}.`;
}
