export { DialogProvider, useDialogs } from './DialogProvider';
export type { DialogOption } from './dialogRequest';
export type { Dialogs } from './createDialogs';
