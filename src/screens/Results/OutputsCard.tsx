import Columns2 from 'lucide-react-native/icons/columns-2';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { selectRowResults } from '../../benchmark/analysis/summarizeRow';
import { Banner, Disclosure, RowGroup } from '../../components/ui';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACE, useColors } from '../../theme';
import type { TargetResult } from '../../types/result';
import { OutputComparison } from './OutputComparison';
import { OutputRow } from './OutputRow';

interface Props {
  /** The rows with an ok repeat. */
  reports: RowReport[];
  results: TargetResult[];
}

export const OutputsCard = memo(function OutputsCardContent({
  reports,
  results,
}: Props) {
  const colors = useColors();
  const expandedCount = useIsWideLayout() ? 2 : 1;
  const okResults = results.filter(result => result.status === 'ok');
  const outputs = reports.flatMap(report => {
    const rowResults = selectRowResults(okResults, report.summary.rowIndex);
    const [firstResult] = rowResults;
    return firstResult
      ? { report, rowResults, text: firstResult.outputText }
      : [];
  });
  const isIncomplete = outputs.length < reports.length;
  return (
    <>
      {isIncomplete && (
        <Banner
          tone="warning"
          message="Some stored outputs of this run can't be read. Its figures are not affected."
        />
      )}
      <RowGroup>
        {outputs.map(({ report, rowResults }, index) => (
          <OutputRow
            key={report.summary.rowIndex}
            report={report}
            results={rowResults}
            isInitiallyExpanded={index < expandedCount}
          />
        ))}
        {outputs.length > 1 && (
          <Disclosure
            title="Side by side"
            leading={
              <Columns2
                size={16}
                color={colors.mutedText}
                style={styles.icon}
              />
            }
          >
            <OutputComparison outputs={outputs} />
          </Disclosure>
        )}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  // As wide as a series dot, so that the titles align.
  icon: { marginHorizontal: -SPACE.xs },
});
