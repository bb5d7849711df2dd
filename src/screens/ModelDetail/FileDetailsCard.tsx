import { StyleSheet, View } from 'react-native';
import { AppText, Card, CodeBox, DetailRow } from '../../components/ui';
import { SPACE } from '../../theme';
import type { ModelTarget } from '../../types/model';
import { redactUrls } from '../../utils/errors';
import { formatDateTime } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatQuantity';

/** Formats 1,240,000,000 as "1.24 billion". */
function formatParameterCount(count: number): string {
  return count >= 1e9
    ? `${formatNumber(count / 1e9, 2)} billion`
    : `${formatNumber(count / 1e6, 1)} million`;
}

function CodeRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.codeRow}>
      <AppText variant="footnote" tone="neutral">
        {label}
      </AppText>
      <CodeBox>{value}</CodeBox>
    </View>
  );
}

interface Props {
  model: ModelTarget;
}

export function FileDetailsCard({ model }: Props) {
  const { metadata, sourceUrl, sha256 } = model;
  const rows = [
    { label: 'File name', value: model.fileName },
    { label: 'Architecture', value: metadata?.architecture },
    {
      label: 'Parameters',
      value:
        metadata?.parameterCount &&
        formatParameterCount(metadata.parameterCount),
    },
    {
      label: 'Layers',
      value: metadata?.layerCount && formatNumber(metadata.layerCount),
    },
    {
      label: 'Trained context',
      value:
        metadata?.trainedContextLength &&
        `${formatNumber(metadata.trainedContextLength)} tokens`,
    },
    {
      label: 'Chat template',
      value: metadata && (metadata.hasChatTemplate ? 'Included' : 'None'),
    },
    { label: 'Source', value: sourceUrl === null && 'Imported' },
    { label: 'Added', value: formatDateTime(model.createdAt) },
  ];
  return (
    <Card>
      {rows.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {sourceUrl !== null && (
        <CodeRow label="Source" value={redactUrls(sourceUrl)} />
      )}
      {sha256 !== null && <CodeRow label="SHA-256" value={sha256} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  codeRow: { gap: SPACE.xs },
});
