import { useMemo, useState } from 'react';
import { compareRuns } from '../../benchmark/compare/compareRuns';
import type { BenchmarkRun } from '../../types/run';
import { SplitColumns } from '../ui';
import { BaselinePicker } from './BaselinePicker';
import { ChangeLegend } from './ChangeLegend';
import { ComparisonChart } from './ComparisonChart';
import { DifferenceList } from './DifferenceList';
import { TargetTable } from './TargetTable';

/** With more targets only the first table starts expanded, so that the view opens quickly. */
const MAX_EXPANDED_TABLE_COUNT = 3;

interface Props {
  runs: BenchmarkRun[];
  isSingleColumn?: boolean;
}

export function ComparisonView({ runs, isSingleColumn }: Props) {
  const comparison = useMemo(() => compareRuns(runs), [runs]);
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
      <ComparisonChart targets={comparison.targets} />
      <DifferenceList differences={comparison.differences} />
    </>
  );
  const tables = (
    <>
      {comparison.targets.map((target, targetIndex) => (
        <TargetTable
          key={targetIndex}
          target={target}
          baselineIndex={baselineIndex}
          isInitiallyExpanded={
            targetIndex === 0 ||
            comparison.targets.length <= MAX_EXPANDED_TABLE_COUNT
          }
        />
      ))}
      <ChangeLegend />
    </>
  );
  return isSingleColumn ? (
    <>
      {overview}
      {tables}
    </>
  ) : (
    <SplitColumns first={overview} second={tables} />
  );
}
