import {
  computeChange,
  type MetricChange,
} from '../../../benchmark/compare/computeChange';
import type { MatchedTarget } from '../../../benchmark/compare/matchTargets';
import type { Tone } from '../../../theme';
import type { MetricKey } from '../../../types/summary';
import { formatNumber } from '../../../utils/formatQuantity';

export interface ChangeLabel {
  text: string;
  spokenText: string;
  tone: Tone;
}

function formatChange({ verdict, percent }: MetricChange): ChangeLabel {
  const text = `${percent < 0 ? '−' : '+'}${formatNumber(Math.abs(percent))}%`;
  switch (verdict) {
    case 'better':
      return { text, spokenText: `${text}, better`, tone: 'accent' };
    case 'worse':
      return { text, spokenText: `${text}, worse`, tone: 'danger' };
    case 'uncertain':
      return {
        text: `${text}?`,
        spokenText: `${text}, could be noise`,
        tone: 'neutral',
      };
    case 'same':
      return { text: 'Same', spokenText: 'same', tone: 'neutral' };
    case 'incomparable':
      return { text: 'n/a', spokenText: 'not comparable', tone: 'neutral' };
  }
}

/** Returns one entry for each run; null for the baseline and where either side has no figure. */
export function listChangeLabels(
  { reports }: MatchedTarget,
  metricKey: MetricKey,
  baselineIndex: number,
): (ChangeLabel | null)[] {
  const baseline = reports[baselineIndex];
  return reports.map(report => {
    const change =
      baseline && report && report !== baseline
        ? computeChange(metricKey, baseline.summary, report.summary)
        : null;
    return change && formatChange(change);
  });
}
