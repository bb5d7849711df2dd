import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { MIN_TOUCH_SIZE, SPACE, useColors } from '../../theme';
import { AppText, Touchable } from '../ui';
import { describeRow } from './rowText';
import { TimingFigures, type TimingFiguresProps } from './TimingFigures';

interface Props extends TimingFiguresProps {
  remarks: string[];
  Details?: ComponentType<{ report: RowReport }>;
}

export function TimingRow({ remarks, Details, ...figuresProps }: Props) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { report, standing } = figuresProps;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const toggleDetails = () => setIsExpanded(!isExpanded);
  const rowProps = {
    accessible: true,
    role: 'img',
    'aria-label': describeRow(report, standing),
    style: styles.row,
    children: <TimingFigures {...figuresProps} />,
  } as const;
  return (
    <View>
      {Details ? (
        <View>
          {/* The whole row takes taps; assistive technology uses the button after it. */}
          <Touchable {...rowProps} tabIndex={-1} onPress={toggleDetails} />
          <Touchable
            aria-label={`Details of ${report.label}`}
            aria-expanded={isExpanded}
            onPress={toggleDetails}
            style={styles.toggle}
          >
            <Chevron size={18} color={colors.mutedText} />
          </Touchable>
        </View>
      ) : (
        <View {...rowProps} />
      )}
      {remarks.length > 0 && (
        <AppText variant="footnote" tone="neutral" style={styles.remarks}>
          {remarks.join(' ')}
        </AppText>
      )}
      {Details && isExpanded && <Details report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  toggle: {
    position: 'absolute',
    right: 0,
    bottom: SPACE.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remarks: {
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
});
