import { StyleSheet, View } from 'react-native';
import {
  listTargetNotes,
  type TargetNote,
} from '../../../benchmark/compare/describeTarget';
import type { MatchedTarget } from '../../../benchmark/compare/matchTargets';
import { SPACE } from '../../../theme';
import { FigureTable } from '../../charts/FigureTable';
import { AppText, Disclosure, RowGroup } from '../../ui';
import { listColumnTitles, listTableRows } from './listTableRows';
import { RunLine } from './RunLine';

interface ContentProps {
  target: MatchedTarget;
  baselineIndex: number;
}

interface Props extends ContentProps {
  isInitiallyExpanded: boolean;
}

/** Returns each distinct note once, with the runs that it applies to. */
function groupNotes({ reports }: MatchedTarget) {
  const groups = new Map<string, TargetNote & { runIndexes: number[] }>();
  reports.forEach((report, runIndex) => {
    for (const note of listTargetNotes(report)) {
      const runIndexes = groups.get(note.text)?.runIndexes ?? [];
      groups.set(note.text, { ...note, runIndexes: [...runIndexes, runIndex] });
    }
  });
  return [...groups.values()];
}

/** A component of its own, so that a collapsed table computes nothing. */
function TableContent({ target, baselineIndex }: ContentProps) {
  const hasFigures = target.reports.map(report => !!report?.summary.okCount);
  const notes = groupNotes(target);
  return (
    <>
      {notes.length > 0 && (
        <View accessible style={styles.notes}>
          {notes.map(({ text, tone, runIndexes }) => (
            <RunLine key={text} runIndexes={runIndexes}>
              <AppText variant="footnote" tone={tone}>
                {text}
              </AppText>
            </RunLine>
          ))}
        </View>
      )}
      {!hasFigures[baselineIndex] && hasFigures.filter(Boolean).length > 1 && (
        <AppText variant="footnote" tone="neutral">
          Choose another baseline to see this target's changes.
        </AppText>
      )}
      {hasFigures.includes(true) && (
        <View style={styles.table}>
          <FigureTable
            title="Median"
            headingWidth={80}
            columnTitles={listColumnTitles(target, baselineIndex)}
            rows={listTableRows(target, baselineIndex)}
          />
        </View>
      )}
    </>
  );
}

export function TargetTable({ isInitiallyExpanded, ...contentProps }: Props) {
  return (
    <RowGroup>
      <Disclosure
        title={contentProps.target.label}
        isInitiallyExpanded={isInitiallyExpanded}
      >
        <TableContent {...contentProps} />
      </Disclosure>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs },
  // Cancels the padding of the last line.
  table: { marginBottom: -SPACE.sm },
});
