import { StyleSheet, View } from 'react-native';
import { FIT_LABELS, FIT_TONES } from '../../components/models';
import {
  AppText,
  Badge,
  Banner,
  Card,
  DetailRow,
  Divider,
  Figure,
  ProgressBar,
  ToggleField,
} from '../../components/ui';
import { BYTES_PER_MEMORY_MB } from '../../constants/units';
import { useAppState } from '../../hooks/useAppState';
import { useMemoryEstimate } from '../../hooks/useMemoryEstimate';
import { getToneColors, SPACE, useColors } from '../../theme';
import { areLoadSettingsEqual } from '../../types/loadSettings';
import {
  formatFileSize,
  formatMemorySize,
  formatNumber,
} from '../../utils/formatQuantity';
import { FIELD_LABELS } from './modelFormSchema';
import type { ModelForm } from './useModelForm';

const FIT_ADVICE = {
  fits: '',
  tight: ' Close other apps, or shorten the context.',
  tooLarge: ' Shorten the context, or use a smaller quantization.',
};

interface Props {
  form: ModelForm;
}

export function MemoryFitCard({ form }: Props) {
  const { model, loadSettings, values } = form;
  const { measuredPeak } = model;
  const colors = useColors();
  const freeBytes = useAppState('device', state => state.status.freeRamBytes);
  const totalBytes = useAppState(
    'device',
    state => state.device.totalRamMB * BYTES_PER_MEMORY_MB,
  );
  const { estimatedBytes, fitLevel } = useMemoryEstimate(model, loadSettings);
  const wasKilled = model.memoryKillSettings.some(settings =>
    areLoadSettingsEqual(settings, loadSettings),
  );
  const isBlocked = wasKilled || fitLevel === 'tooLarge';
  const fileSize = formatFileSize(model.sizeBytes);
  const fileSizeInRam = formatMemorySize(model.sizeBytes);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.figure}>
          <Figure
            label={`Estimate at context ${formatNumber(loadSettings.contextLength)}`}
            value={formatMemorySize(estimatedBytes)}
            variant="heading"
          />
        </View>
        <View>
          <Badge label={FIT_LABELS[fitLevel]} tone={FIT_TONES[fitLevel]} />
        </View>
      </View>
      <ProgressBar
        fraction={estimatedBytes / totalBytes}
        color={getToneColors(colors, FIT_TONES[fitLevel]).foreground}
      />
      <AppText variant="footnote" tone="neutral" isFigure>
        {`${formatMemorySize(freeBytes)} of ${formatMemorySize(totalBytes)} RAM is free.${FIT_ADVICE[fitLevel]}`}
      </AppText>
      {fileSizeInRam !== fileSize && (
        <AppText variant="caption" tone="neutral" isFigure>
          {`RAM uses binary units: the ${fileSize} file is ${fileSizeInRam} in RAM.`}
        </AppText>
      )}
      {measuredPeak && (
        <>
          <Divider />
          <DetailRow
            label="Measured peak"
            value={`${formatNumber(measuredPeak.peakMemoryMB)} MB at context ${formatNumber(measuredPeak.loadSettings.contextLength)}`}
          />
          <AppText variant="caption" tone="neutral">
            The peak includes the app's own memory. The estimate does not.
          </AppText>
        </>
      )}
      {wasKilled && (
        <Banner
          tone="warning"
          message="The system closed the app for lack of memory the last time it loaded this model with these settings."
        />
      )}
      {(isBlocked || model.ignoreMemoryLimit || values.ignoreMemoryLimit) && (
        <>
          <Divider />
          <ToggleField
            label={FIELD_LABELS.ignoreMemoryLimit}
            description="Load it even when it should not fit. The system may close the app; finished results are kept."
            isOn={values.ignoreMemoryLimit}
            onChange={ignoreMemoryLimit =>
              form.editValues({ ignoreMemoryLimit })
            }
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  figure: { flexShrink: 1 },
});
