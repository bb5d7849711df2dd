import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findDifferenceIndex } from '../../benchmark/analysis/outputEvidence';
import type { RowReport } from '../../benchmark/analysis/rowReports';
import {
  OUTPUT_DEFECT_LABELS,
  STOP_REASON_LABELS,
} from '../../benchmark/metrics/resultLabels';
import { AppText, Disclosure, SeriesDot } from '../../components/ui';
import { SPACE } from '../../theme';
import type { TargetResult } from '../../types/result';
import type { TargetSummary } from '../../types/summary';
import { formatCount, formatNumber } from '../../utils/formatQuantity';
import { CopyButton } from './CopyButton';
import { OutputSelector } from './OutputSelector';
import { OutputText } from './OutputText';

interface Props {
  report: RowReport;
  /** The row's ok results, in repeat order. */
  results: TargetResult[];
  isInitiallyExpanded: boolean;
}

function describeEvidence({ output, okCount }: TargetSummary): string {
  const difference = output?.firstDifference;
  const repeatability = difference
    ? `Repeat ${difference.repeatIndex + 1} differs from character ${formatNumber(difference.characterIndex + 1)}`
    : `Same in ${okCount} repeats`;
  return [
    output?.defect && OUTPUT_DEFECT_LABELS[output.defect],
    okCount > 1 && repeatability,
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeEnding({ outputTokens, stopReason }: TargetResult): string {
  const length = formatCount(outputTokens ?? 0, 'token');
  return stopReason ? `${length} · ${STOP_REASON_LABELS[stopReason]}` : length;
}

function describeRepeat(result: TargetResult, firstResult: TargetResult) {
  const label = `Repeat ${result.repeatIndex + 1}`;
  const isSame = result.outputText === firstResult.outputText;
  const relation = isSame ? 'Same as the first' : 'Differs from the first';
  return result === firstResult ? { label } : { label, description: relation };
}

export function OutputRow({ report, results, isInitiallyExpanded }: Props) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { label, row, summary } = report;
  const [firstResult] = results;
  const result = results[selectedIndex];
  if (!firstResult || !result) {
    return null;
  }
  const difference = summary.output?.firstDifference;
  return (
    <Disclosure
      title={`Output · ${label}`}
      subtitle={describeEvidence(summary)}
      leading={<SeriesDot seriesIndex={row.seriesIndex} />}
      titleTone={summary.output?.defect ? 'warning' : undefined}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      {difference && (
        <View style={styles.selector}>
          <OutputSelector
            title={`Output of ${label}`}
            options={results.map(option => describeRepeat(option, firstResult))}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        </View>
      )}
      <OutputText
        text={result.outputText}
        differenceIndex={
          result === firstResult
            ? difference?.characterIndex
            : findDifferenceIndex(firstResult.outputText, result.outputText)
        }
      />
      <View style={styles.footer}>
        <AppText variant="footnote" tone="neutral" style={styles.ending}>
          {describeEnding(result)}
        </AppText>
        <CopyButton
          label={`Copy output of ${label}`}
          text={result.outputText}
        />
      </View>
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  // The 44 pt touch areas overlap the surrounding padding.
  selector: { marginVertical: -SPACE.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.md,
    marginRight: -SPACE.md,
  },
  ending: { flex: 1 },
});
