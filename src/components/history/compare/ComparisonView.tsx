import { useMemo, useState } from 'react';
import { compareRuns } from '../../../benchmark/compare/compareRuns';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import type { BenchmarkRun } from '../../../types/run';
import { AppText, SplitColumns } from '../../ui';
import { BaselinePicker } from './BaselinePicker';
import { ChangeLegend } from './ChangeLegend';
import { ComparisonChart } from './ComparisonChart';
import { DifferenceList } from './DifferenceList';
import { TargetTable } from './TargetTable';

/** With more targets the tables start collapsed, so that the view opens quickly. The chart shows the changes. */
const MAX_EXPANDED_TABLE_COUNT = 3;

interface Props {
  runs: BenchmarkRun[];
  isSingleColumn?: boolean;
}

export function ComparisonView({ runs, isSingleColumn }: Props) {
  const comparison = useMemo(() => compareRuns(runs), [runs]);
  const hasTableColumn = useIsWideLayout() && !isSingleColumn;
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
  const tables = comparison.targets.map((target, targetIndex) => (
    <TargetTable
      key={targetIndex}
      target={target}
      baselineIndex={baselineIndex}
      isInitiallyExpanded={
        (targetIndex === 0 && hasTableColumn) ||
        comparison.targets.length <= MAX_EXPANDED_TABLE_COUNT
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
