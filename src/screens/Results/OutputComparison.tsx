import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findDifferenceIndex } from '../../benchmark/analysis/outputEvidence';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { useDialogs } from '../../components/dialogs';
import { AppText, SeriesDot, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACE, useColors } from '../../theme';
import { formatNumber } from '../../utils/formatQuantity';
import { OutputText } from './OutputText';

export interface RowOutput {
  report: RowReport;
  text: string;
}

interface Props {
  /** Two or more. */
  outputs: RowOutput[];
}

const SIDES = ['left', 'right'] as const;

export function OutputComparison({ outputs }: Props) {
  const colors = useColors();
  const dialogs = useDialogs();
  const [selection, setSelection] = useState({ left: 0, right: 1 });
  const left = outputs[selection.left];
  const right = outputs[selection.right];
  if (!left || !right) {
    return null;
  }
  const differenceIndex = findDifferenceIndex(left.text, right.text);

  async function chooseOutput(side: (typeof SIDES)[number]) {
    const outputIndex = await dialogs.showMenu({
      title: `Output on the ${side}`,
      options: outputs.map(({ report }, index) => ({
        value: index,
        label: report.label,
        isSelected: index === selection[side],
      })),
    });
    if (outputIndex !== null) {
      setSelection(previous => ({ ...previous, [side]: outputIndex }));
    }
  }

  return (
    <View>
      <AppText variant="footnote" tone="neutral">
        {differenceIndex === null
          ? 'These outputs are identical.'
          : `They differ from character ${formatNumber(differenceIndex + 1)}.`}
      </AppText>
      <View style={styles.columns}>
        {SIDES.map(side => {
          const { report, text } = { left, right }[side];
          return (
            <View key={side} style={styles.column}>
              <Touchable
                aria-label={`Output on the ${side}: ${report.label}`}
                onPress={() => chooseOutput(side)}
                style={styles.selector}
              >
                <SeriesDot seriesIndex={report.row.seriesIndex} />
                <AppText
                  variant="footnote"
                  isBold
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={styles.column}
                >
                  {report.label}
                </AppText>
                <ChevronsUpDown size={14} color={colors.mutedText} />
              </Touchable>
              <OutputText
                text={text}
                // Outputs with no common start have nothing worth highlighting.
                differenceIndex={differenceIndex || null}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1 },
  selector: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
