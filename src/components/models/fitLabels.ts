import type { Tone } from '../../theme';
import type { FitLevel } from '../../types/model';

export const FIT_LABELS: Record<FitLevel, string> = {
  fits: 'Fits',
  tight: 'Tight',
  tooLarge: 'Too large',
};

export const FIT_TONES: Record<FitLevel, Tone> = {
  fits: 'accent',
  tight: 'warning',
  tooLarge: 'danger',
};
