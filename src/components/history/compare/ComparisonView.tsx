import { useDeferredValue, useMemo, useState } from 'react';
import { compareRuns } from '../../../benchmark/compare/compareRuns';
import type { BenchmarkRun } from '../../../types/run';
import { AppText, SplitColumns } from '../../ui';
import { BaselinePicker } from './BaselinePicker';
import { ChangeLegend } from './ChangeLegend';
import { ComparisonChart } from './ComparisonChart';
import { DifferenceList } from './DifferenceList';
import { TargetTable } from './TargetTable';

/** With more pairs of target and run, only the first table starts expanded, so that the view opens quickly. */
const MAX_EXPANDED_PAIR_COUNT = 6;

interface Props {
  runs: BenchmarkRun[];
  isSingleColumn?: boolean;
}

export function ComparisonView({ runs, isSingleColumn }: Props) {
  const comparison = useMemo(() => compareRuns(runs), [runs]);
  // The tables follow the chart in an interruptible render.
  const hasTables = useDeferredValue(true, false);
  const [baselineId, setBaselineId] = useState<string | null>(null);
  const baselineIndex = Math.max(
    0,
    comparison.runs.findIndex(run => run.id === baselineId),
  );

  const overview = (
    <>
      <BaselinePicker
        comparison={comparison}
        baselineIndex={baselineIndex}
        onSelect={setBaselineId}
      />
      <AppText variant="caption" tone="neutral" align="center">
        Tap a run to make it the baseline.
      </AppText>
      <ComparisonChart
        targets={comparison.targets}
        baselineIndex={baselineIndex}
      />
      <ChangeLegend />
      <DifferenceList differences={comparison.differences} />
    </>
  );
  const pairCount = comparison.targets.length * runs.length;
  const tables =
    hasTables &&
    comparison.targets.map((target, targetIndex) => (
      <TargetTable
        key={targetIndex}
        target={target}
        baselineIndex={baselineIndex}
        isInitiallyExpanded={
          targetIndex === 0 || pairCount <= MAX_EXPANDED_PAIR_COUNT
        }
      />
    ));
  return isSingleColumn ? (
    <>
      {overview}
      {tables}
    </>
  ) : (
    <SplitColumns first={overview} second={tables} />
  );
}
