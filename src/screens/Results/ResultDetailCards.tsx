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
  const results = useContext(ResultsContext);
  // The chart joins thousands of points, so it follows the outputs in an interruptible render.
  const chartResults = useDeferredValue(results);
  return results ? (
    <>
      <OutputsCard reports={reports} results={results} />
      {chartResults && (
        <SpeedChartCard run={run} reports={reports} results={chartResults} />
      )}
    </>
  ) : (
    <LoadingMessage message="Loading outputs…" />
  );
}
