import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ui';
import { THERMAL_TONES } from '../../constants/thermalLabels';
import { getToneColors, useColors } from '../../theme';
import {
  getThermalLevel,
  THERMAL_STATES,
  type ThermalState,
} from '../../types/thermal';

interface Props {
  thermalState: ThermalState;
}

/** One segment for each thermal state, filled up to the current one. */
export function ThermalMeter({ thermalState }: Props) {
  const colors = useColors();
  const color =
    thermalState === 'nominal'
      ? undefined
      : getToneColors(colors, THERMAL_TONES[thermalState]).foreground;
  return (
    <View style={styles.meter}>
      {THERMAL_STATES.map((state, level) => (
        <View key={state} style={styles.segment}>
          <ProgressBar
            fraction={level <= getThermalLevel(thermalState) ? 1 : 0}
            color={color}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1 },
});
