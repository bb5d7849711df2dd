import type { ThermalState } from '../types/thermal';

export const THERMAL_LABELS: Record<ThermalState, string> = {
  nominal: 'Nominal',
  fair: 'Fair',
  serious: 'Serious',
  critical: 'Critical',
};

export const THERMAL_TONES = {
  nominal: 'accent',
  fair: 'warning',
  serious: 'danger',
  critical: 'danger',
} as const satisfies Record<ThermalState, string>;
