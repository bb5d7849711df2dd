import { StyleSheet, View } from 'react-native';
import { excerptText } from '../../../benchmark/compare/excerptText';
import type { Difference } from '../../../benchmark/compare/listDifferences';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { SPACE } from '../../../theme';
import { AppText, Disclosure, ListRow, RowGroup } from '../../ui';
import { RunLine } from './RunLine';

const MAX_PREVIEW_COUNT = 3;

interface Props {
  differences: Difference[];
}

function formatValue(value: string | null, { values }: Difference): string {
  if (value === null) {
    return 'Not in this run';
  }
  const texts = values.filter(text => text !== null);
  return excerptText(value, texts).replace(/\r?\n/g, '↵') || 'None';
}

function formatPreview(differences: Difference[]): string {
  const labels = differences
    .slice(0, MAX_PREVIEW_COUNT)
    .map(item => item.label);
  const otherCount = differences.length - labels.length;
  return labels.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

export function DifferenceList({ differences }: Props) {
  const isWide = useIsWideLayout();
  return (
    <RowGroup>
      {differences.length === 0 ? (
        <ListRow
          title="Same setup"
          subtitle="The prompt, settings, software and conditions match."
        />
      ) : (
        <Disclosure
          title="What differs"
          subtitle={formatPreview(differences)}
          isInitiallyExpanded={isWide}
        >
          {differences.map((difference, differenceIndex) => (
            <View key={differenceIndex} accessible style={styles.difference}>
              <AppText variant="footnote" tone="neutral" isBold>
                {difference.label}
              </AppText>
              {difference.values.map((value, runIndex) => (
                <RunLine key={runIndex} runIndexes={[runIndex]}>
                  <AppText variant="footnote" isFigure>
                    {formatValue(value, difference)}
                  </AppText>
                </RunLine>
              ))}
            </View>
          ))}
        </Disclosure>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  difference: { gap: SPACE.xs },
});
