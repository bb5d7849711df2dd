import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EqualColumns,
  Figure,
  IconTile,
  joinDetails,
  LabeledContent,
  ProgressBar,
} from '../../components/ui';
import { THERMAL_LABELS } from '../../constants/thermalLabels';
import { BYTES_PER_MEMORY_MB } from '../../constants/units';
import { useAppState } from '../../hooks/useAppState';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { SPACE } from '../../theme';
import { formatMemorySize } from '../../utils/formatQuantity';
import { PremiumStatus } from './PremiumStatus';
import { ThermalMeter } from './ThermalMeter';

export function DeviceCard() {
  const device = useAppState('device', state => state.device);
  const { freeRamBytes, thermalState } = useDeviceStatus();
  const totalRamBytes = device.totalRamMB * BYTES_PER_MEMORY_MB;
  const names = (
    <View accessible>
      <AppText isBold numberOfLines={2}>
        {device.name}
      </AppText>
      <AppText variant="footnote" tone="neutral">
        {joinDetails([
          device.modelName,
          `${device.osName} ${device.osVersion}`,
        ])}
      </AppText>
    </View>
  );
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={device.isTablet ? Tablet : Smartphone} />
        <LabeledContent label={names}>
          <PremiumStatus />
        </LabeledContent>
      </View>
      <EqualColumns>
        <View style={styles.gauge}>
          <Figure
            label="Free RAM"
            variant="heading"
            value={formatMemorySize(freeRamBytes)}
            unit={`of ${formatMemorySize(totalRamBytes)}`}
          />
          <ProgressBar fraction={freeRamBytes / totalRamBytes} />
        </View>
        <View style={styles.gauge}>
          <Figure
            label="Thermal state"
            variant="heading"
            value={THERMAL_LABELS[thermalState]}
          />
          <ThermalMeter thermalState={thermalState} />
        </View>
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  gauge: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
});
