import { memo } from 'react';
import { listRowReports } from '../../benchmark/analysis/rowReports';
import { ConclusionCard } from '../../components/results/ConclusionCard';
import { TimingCard } from '../../components/results/TimingCard';
import { ListRow, RowGroup } from '../../components/ui';
import type { BenchmarkRun } from '../../types/run';
import { formatDateTime } from '../../utils/formatDate';

interface Props {
  run: BenchmarkRun;
  onOpen: (run: BenchmarkRun) => void;
}

/** The top of Results, as a preview beside the list. It needs no further read. */
export const RunSummary = memo(function RunSummaryContent({
  run,
  onOpen,
}: Props) {
  return (
    <>
      <RowGroup>
        <ListRow
          title="Open full results"
          subtitle={`${run.environment.device.modelName} · ${formatDateTime(run.startedAt)}`}
          hasChevron
          onPress={() => onOpen(run)}
        />
      </RowGroup>
      <ConclusionCard run={run} />
      <TimingCard run={run} reports={listRowReports(run)} />
    </>
  );
});
