import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import { OUTPUT_DEFECT_LABELS } from '../../benchmark/metrics/resultLabels';
import { MetricBar } from '../../components/charts/MetricBar';
import { AppText, Badge, EqualColumns, Touchable } from '../../components/ui';
import { getSeriesColor, SPACE, useColors } from '../../theme';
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
}

export function TimingRow({ report, results, scaleMax, isBest }: Props) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { row, summary } = report;
  const speed = summary.metrics.tokensPerSec;
  const defect = summary.output?.defect;
  const backendLabel = getBackendLabel(summary);
  const remarks = listRowRemarks(report);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-label={describeRow(report, isBest)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.line}>
          <RowName row={row}>
            {summary.otherBackendCount > 0 ? (
              <Badge label="GPU and CPU" tone="warning" />
            ) : (
              !row.sweepLabel?.startsWith(backendLabel) && (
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
        <View style={styles.line}>
          <View style={styles.figures}>
            <EqualColumns minColumnWidth={64}>
              {ROW_TIMING_KEYS.map(key => (
                <MetricFigure
                  key={key}
                  summary={summary}
                  metricKey={key}
                  hasLabel
                />
              ))}
            </EqualColumns>
          </View>
          <Chevron size={18} color={colors.mutedText} />
        </View>
        {remarks.length > 0 && (
          <AppText variant="footnote" tone="neutral">
            {remarks.join('\n')}
          </AppText>
        )}
      </Touchable>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  figures: { flex: 1 },
});
