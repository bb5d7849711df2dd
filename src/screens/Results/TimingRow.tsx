import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { OUTPUT_DEFECT_LABELS } from '../../benchmark/metrics/resultLabels';
import { MetricBar } from '../../components/charts/MetricBar';
import { AppText, Badge, Touchable } from '../../components/ui';
import { getSeriesColor, MIN_TOUCH_SIZE, SPACE, useColors } from '../../theme';
import type { TargetResult } from '../../types/result';
import { MetricFigure } from './MetricFigure';
import { RowDetails } from './RowDetails';
import { RowName } from './RowName';
import {
  describeRow,
  getBackendLabel,
  listRowRemarks,
  ROW_TIMING_KEYS,
} from './rowText';

interface Props {
  report: RowReport;
  results: TargetResult[] | null;
  scaleMax: number;
  /** The best row of its target in a sweep. */
  isBest: boolean;
  /** The card states the CPU reason once for all rows. */
  isCpuReasonShared: boolean;
}

export function TimingRow({
  report,
  results,
  scaleMax,
  isBest,
  isCpuReasonShared,
}: Props) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { row, summary } = report;
  const speed = summary.metrics.tokensPerSec;
  const defect = summary.output?.defect;
  const backendLabel = getBackendLabel(summary);
  const remarks = listRowRemarks(report, isCpuReasonShared);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const toggleDetails = () => setIsExpanded(!isExpanded);
  return (
    <View>
      <View>
        {/* The whole row takes taps; assistive technology uses the button after it. */}
        <Touchable
          role="img"
          tabIndex={-1}
          aria-label={describeRow(report, isBest)}
          onPress={toggleDetails}
          style={styles.row}
        >
          <View style={styles.header}>
            <RowName row={row}>
              {summary.otherBackendCount > 0 ? (
                <Badge label="GPU and CPU" tone="warning" />
              ) : (
                !row.sweepLabel?.includes(backendLabel) && (
                  <Badge label={backendLabel} />
                )
              )}
              {isBest && <Badge label="Best" tone="accent" />}
              {defect && (
                <Badge label={OUTPUT_DEFECT_LABELS[defect]} tone="warning" />
              )}
            </RowName>
            <MetricFigure
              summary={summary}
              metricKey="tokensPerSec"
              variant="heading"
            />
          </View>
          <MetricBar
            value={speed?.median ?? 0}
            range={speed}
            scaleMax={scaleMax}
            color={getSeriesColor(colors, row.seriesIndex)}
          />
          <View style={styles.figures}>
            {ROW_TIMING_KEYS.map(key => (
              <View key={key} style={styles.figure}>
                <MetricFigure summary={summary} metricKey={key} hasLabel />
              </View>
            ))}
          </View>
        </Touchable>
        <Touchable
          aria-label={`Details of ${report.label}`}
          aria-expanded={isExpanded}
          onPress={toggleDetails}
          style={styles.toggle}
        >
          <Chevron size={18} color={colors.mutedText} />
        </Touchable>
      </View>
      {remarks.length > 0 && (
        <AppText variant="footnote" tone="neutral" style={styles.remarks}>
          {remarks.join('\n')}
        </AppText>
      )}
      {isExpanded && <RowDetails report={report} results={results ?? []} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingRight: SPACE.xl,
  },
  figure: { minWidth: '32%' },
  toggle: {
    position: 'absolute',
    right: SPACE.xs,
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
