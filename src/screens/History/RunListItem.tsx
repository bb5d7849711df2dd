import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeConclusion } from '../../benchmark/analysis/describeConclusion';
import { RUN_STATUS_BADGES } from '../../components/history/runStatusBadge';
import { formatLeaderSpeed } from '../../components/results/formatLeaderSpeed';
import { RowLine } from '../../components/results/RowLine';
import {
  AppText,
  Badge,
  createDeleteActionProps,
  SelectionMark,
  SwipeToDelete,
  Touchable,
} from '../../components/ui';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADIUS, SPACE, useColors } from '../../theme';
import type { BenchmarkRun } from '../../types/run';
import { formatDateTime, formatTime } from '../../utils/formatDate';

interface Props {
  run: BenchmarkRun;
  isSelected: boolean;
  /** The run is shown in the detail pane. */
  isHighlighted: boolean;
  /** The runner still writes this run, so it can be neither selected nor deleted. */
  isActive: boolean;
  onOpen: (run: BenchmarkRun) => void;
  onToggle: (run: BenchmarkRun) => void;
  onDelete: (runs: BenchmarkRun[]) => void;
}

export const RunListItem = memo(function RunListItemContent({
  run,
  isSelected,
  isHighlighted,
  isActive,
  onOpen,
  onToggle,
  onDelete,
}: Props) {
  const colors = useColors();
  const badge = RUN_STATUS_BADGES[run.status];
  const conclusion = describeConclusion(run);
  const isProblem =
    conclusion.tone === 'danger' || conclusion.tone === 'warning';
  const time = formatTime(run.startedAt);
  const speed = formatLeaderSpeed(run, conclusion.title);
  const runLabel = `${run.planNameSnapshot}, ${formatDateTime(run.startedAt)}`;
  const deleteRun = () => onDelete([run]);
  const labelStyle = useIsLargeText() ? styles.stackedLabel : styles.label;
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: isHighlighted ? colors.accent : colors.card,
  };
  return (
    <SwipeToDelete
      label={`Delete ${runLabel}`}
      isDisabled={isActive}
      onDelete={deleteRun}
    >
      <View style={[styles.card, colorStyle]}>
        <Touchable
          role="checkbox"
          aria-label={`Select ${runLabel}`}
          aria-checked={isSelected}
          disabled={isActive}
          onPress={() => onToggle(run)}
          style={styles.checkbox}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
        <Touchable
          aria-label={[
            run.planNameSnapshot,
            badge.label,
            `${time} · ${conclusion.title}`,
            speed,
          ]
            .filter(Boolean)
            .join(', ')}
          {...(!isActive && createDeleteActionProps(deleteRun))}
          onPress={() => onOpen(run)}
          style={styles.content}
        >
          <RowLine>
            <AppText isBold numberOfLines={3} style={labelStyle}>
              {run.planNameSnapshot}
            </AppText>
            <Badge {...badge} />
          </RowLine>
          <RowLine>
            <AppText
              variant="footnote"
              tone={isProblem ? conclusion.tone : 'neutral'}
              numberOfLines={2}
              style={labelStyle}
            >
              {`${time} · ${conclusion.title}`}
            </AppText>
            {speed !== null && (
              <AppText variant="footnote" isBold isFigure>
                {speed}
              </AppText>
            )}
          </RowLine>
        </Touchable>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.md },
  checkbox: {
    justifyContent: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
  },
  content: {
    flex: 1,
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.lg,
  },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
});
