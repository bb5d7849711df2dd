import { Platform } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const FONT_SIZE = {
  xs: 11,
  sm: 13,
  md: 15,
  lg: 17,
  xl: 20,
  xxl: 28,
} as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TWO_COLUMN_MIN_WIDTH = 700;
export const CONTENT_MAX_WIDTH = { form: 640, wide: 1180 } as const;

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});
