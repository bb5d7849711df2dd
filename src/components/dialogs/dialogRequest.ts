import type { LucideIcon } from 'lucide-react-native';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
  /** The remaining fields apply to menus only. */
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export interface DialogContent<Value> {
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  cancelLabel?: string;
  /** Aborting it dismisses the dialog. */
  signal?: AbortSignal;
}

export interface DialogRequest extends DialogContent<unknown> {
  presentation: 'dialog' | 'menu';
  /** Receives the chosen option's index, or null after a dismissal. */
  resolve: (optionIndex: number | null) => void;
}

export interface DialogBodyProps {
  request: DialogRequest;
  onChoose: (optionIndex: number | null) => void;
}
