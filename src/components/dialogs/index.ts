export { DialogProvider, useDialogs } from './DialogProvider';
export type { DialogOption } from './dialogRequest';
