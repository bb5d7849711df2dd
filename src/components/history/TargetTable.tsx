import { StyleSheet, View } from 'react-native';
import { getRunLetter } from '../../benchmark/compare/compareRuns';
import { listTargetNotes } from '../../benchmark/compare/describeTarget';
import type { MatchedTarget } from '../../benchmark/compare/matchTargets';
import { SPACE } from '../../theme';
import { AppText, Disclosure, RowGroup } from '../ui';
import { RunLine } from './RunLine';
import { TableLine } from './TableLine';
import { TableRow } from './TableRow';
import { listTableRows } from './listTableRows';

interface Props {
  target: MatchedTarget;
  baselineIndex: number;
  isInitiallyExpanded: boolean;
}

function MetricTable({
  target,
  baselineIndex,
}: Omit<Props, 'isInitiallyExpanded'>) {
  const letters = target.reports.map((_, runIndex) => getRunLetter(runIndex));
  const hasChangeColumn = letters.length === 2;
  const renderTitle = (title: string) => (
    <AppText variant="caption" tone="neutral" isBold>
      {title}
    </AppText>
  );
  return (
    <View style={styles.table}>
      <TableLine
        aria-hidden
        label={renderTitle('Median')}
        cells={(hasChangeColumn ? [...letters, 'Change'] : letters).map(
          renderTitle,
        )}
      />
      {listTableRows(target, baselineIndex).map(row => (
        <TableRow key={row.label} row={row} hasChangeColumn={hasChangeColumn} />
      ))}
    </View>
  );
}

export function TargetTable({
  target,
  baselineIndex,
  isInitiallyExpanded,
}: Props) {
  const hasFigures = target.reports.some(report => report?.summary.okCount);
  const notes = target.reports.flatMap((report, runIndex) =>
    listTargetNotes(report).map(note => ({ ...note, runIndex })),
  );
  return (
    <RowGroup>
      <Disclosure
        title={target.label}
        isInitiallyExpanded={isInitiallyExpanded}
      >
        {notes.length > 0 && (
          <View accessible style={styles.notes}>
            {notes.map(({ text, tone, runIndex }) => (
              <RunLine key={`${runIndex} ${text}`} runIndex={runIndex}>
                <AppText variant="footnote" tone={tone}>
                  {text}
                </AppText>
              </RunLine>
            ))}
          </View>
        )}
        {hasFigures && (
          <MetricTable target={target} baselineIndex={baselineIndex} />
        )}
      </Disclosure>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs },
  // Cancels the padding of the first and last line.
  table: { marginVertical: -SPACE.sm },
});
