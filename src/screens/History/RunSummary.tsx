import { listRowReports } from '../../benchmark/analysis/rowReports';
import { ListRow, RowGroup } from '../../components/ui';
import type { BenchmarkRun } from '../../types/run';
import { formatDateTime } from '../../utils/formatDate';
import { ConclusionCard } from '../Results/ConclusionCard';
import { TimingCard } from '../Results/TimingCard';
import { useRunDetail } from '../Results/useRunDetail';

interface Props {
  run: BenchmarkRun;
  onOpenResults: () => void;
}

/** The top of Results, as a preview beside the list. */
export function RunSummary({ run, onOpenResults }: Props) {
  const { state } = useRunDetail(run.id);
  return (
    <>
      <RowGroup>
        <ListRow
          title="Open full results"
          subtitle={`${run.environment.device.modelName} · ${formatDateTime(run.startedAt)}`}
          hasChevron
          onPress={onOpenResults}
        />
      </RowGroup>
      <ConclusionCard run={run} />
      <TimingCard
        run={run}
        reports={listRowReports(run)}
        results={state.status === 'loaded' ? state.results : null}
      />
    </>
  );
}
