import {
  getRunLetter,
  type ComparedRuns,
} from '../../../benchmark/compare/compareRuns';
import { countDifferences } from '../../../benchmark/compare/listDifferences';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatQuantity';
import { Badge, ListRow, RowGroup, SeriesDot } from '../../ui';
import { RUN_STATUS_BADGES } from '../runStatusBadge';
import { getRunSeriesIndex } from './runSeries';

interface Props {
  comparison: ComparedRuns;
  baselineIndex: number;
  onSelect: (runId: string) => void;
}

export function BaselinePicker({ comparison, baselineIndex, onSelect }: Props) {
  function getBadge(runIndex: number) {
    if (runIndex === baselineIndex) {
      return { label: 'Baseline', tone: 'accent' } as const;
    }
    const { differences } = comparison;
    const count = countDifferences(differences, baselineIndex, runIndex);
    return count === 0
      ? ({ label: 'Same setup', tone: 'neutral' } as const)
      : ({ label: formatCount(count, 'difference'), tone: 'warning' } as const);
  }

  return (
    <RowGroup role="radiogroup" aria-label="Baseline">
      {comparison.runs.map((run, runIndex) => {
        const title = `${getRunLetter(runIndex)} · ${run.planNameSnapshot}`;
        const startedAt = formatDateTime(run.startedAt);
        const subtitle =
          run.status === 'completed'
            ? startedAt
            : `${startedAt} · ${RUN_STATUS_BADGES[run.status].label}`;
        const badge = getBadge(runIndex);
        return (
          <ListRow
            key={run.id}
            role="radio"
            aria-checked={runIndex === baselineIndex}
            aria-label={`${title}, ${subtitle}, ${badge.label}`}
            title={title}
            subtitle={subtitle}
            leading={<SeriesDot seriesIndex={getRunSeriesIndex(runIndex)} />}
            trailing={<Badge {...badge} />}
            onPress={() => onSelect(run.id)}
          />
        );
      })}
    </RowGroup>
  );
}
