import { THERMAL_TONES } from '../../constants/thermalLabels';
import { getToneColors, type Colors } from '../../theme';
import type { ThermalState } from '../../types/thermal';

/** Hexadecimal alpha. It rises with the state, because serious and critical share a color. */
const BAND_ALPHAS: Record<ThermalState, string> = {
  nominal: '00',
  fair: '21',
  serious: '33',
  critical: '70',
};

export function getBandFill(colors: Colors, state: ThermalState): string {
  const { foreground } = getToneColors(colors, THERMAL_TONES[state]);
  return `${foreground}${BAND_ALPHAS[state]}`;
}
