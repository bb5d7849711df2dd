import type { RowReport } from '../../benchmark/analysis/rowReports';
import { formatSpokenMetric } from '../../benchmark/metrics/formatMetric';
import {
  BACKEND_LABELS,
  OUTPUT_DEFECT_LABELS,
} from '../../benchmark/metrics/resultLabels';
import type { TargetSummary } from '../../types/summary';
import { formatCount } from '../../utils/formatQuantity';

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
export function findSharedCpuReason(reports: RowReport[]): string | null {
  const reasons = new Set(
    reports.filter(report => report.summary.okCount > 0).map(getCpuReason),
  );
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

export function getBackendLabel(summary: TargetSummary): string {
  return BACKEND_LABELS[summary.backend ?? 'cpu'];
}

/** Returns a measured row as one sentence. */
export function describeRow(report: RowReport, isBest: boolean): string {
  const { label, summary } = report;
  const defect = summary.output?.defect;
  const clauses = [
    ...(['tokensPerSec', ...ROW_TIMING_KEYS] as const).map(key =>
      formatSpokenMetric(key, summary.metrics[key]?.median),
    ),
    isBest && 'best settings',
    defect && OUTPUT_DEFECT_LABELS[defect].toLowerCase(),
  ].filter(Boolean);
  return `${label} on the ${getBackendLabel(summary)}: ${clauses.join(', ')}.`;
}
