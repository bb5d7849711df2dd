import { StyleSheet, View } from 'react-native';
import { FIT_LABELS, FIT_TONES, formatFit } from '../../components/models';
import { AppText, Badge, SelectionMark, Touchable } from '../../components/ui';
import { useMemoryEstimator } from '../../hooks/useMemoryEstimator';
import type { SupportedFile } from '../../models/hub/classifyHubFiles';
import { SPACE } from '../../theme';
import { formatFileSize } from '../../utils/formatQuantity';

interface Props {
  file: SupportedFile;
  isSelected: boolean;
  onSelect: () => void;
}

export function SupportedFileRow({ file, isSelected, onSelect }: Props) {
  const estimateMemory = useMemoryEstimator();
  const estimate = estimateMemory({ sizeBytes: file.size, metadata: null });
  const { fitLevel } = estimate;
  const title = file.quantization ?? 'GGUF';
  const size = formatFileSize(file.size);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, size, file.path, formatFit(estimate)].join(', ')}
      onPress={onSelect}
      style={styles.row}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.labels}>
        <AppText isBold>
          {title}
          <AppText variant="caption" tone="neutral" isFigure>
            {`  ${size}`}
          </AppText>
        </AppText>
        <AppText variant="footnote" tone="neutral">
          {file.path}
        </AppText>
      </View>
      <View>
        <Badge label={FIT_LABELS[fitLevel]} tone={FIT_TONES[fitLevel]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  labels: { flex: 1 },
});
