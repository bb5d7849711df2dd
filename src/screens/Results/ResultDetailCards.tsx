import { useContext, useDeferredValue } from 'react';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { LoadingMessage } from '../../components/ui';
import type { BenchmarkRun } from '../../types/run';
import { OutputsCard } from './OutputsCard';
import { ResultsContext } from './resultsContext';
import { SpeedChartCard } from './SpeedChartCard';

interface Props {
  run: BenchmarkRun;
  /** The rows with an ok repeat. */
  reports: RowReport[];
}

/** The cards that need the results as well as the run record. */
export function ResultDetailCards({ run, reports }: Props) {
  // Deferred, so that rendering these cards yields to a tap on the figures above.
  const results = useDeferredValue(useContext(ResultsContext));
  return results ? (
    <>
      <OutputsCard reports={reports} results={results} />
      <SpeedChartCard run={run} reports={reports} results={results} />
    </>
  ) : (
    <LoadingMessage message="Loading outputs…" />
  );
}
