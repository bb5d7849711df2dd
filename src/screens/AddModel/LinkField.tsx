import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { Card, IconButton, TextField } from '../../components/ui';
import type { LinkForm } from './useLinkForm';

interface Props {
  form: LinkForm;
  label: string;
  placeholder: string;
}

export function LinkField({ form, label, placeholder }: Props) {
  return (
    <Card>
      <TextField
        label={label}
        placeholder={placeholder}
        value={form.text}
        error={form.error}
        inputMode="url"
        enterKeyHint="go"
        onChangeText={form.editText}
        onSubmitEditing={form.submitLink}
        accessory={
          <IconButton
            icon={ClipboardPaste}
            label="Paste link"
            tone="accent"
            onPress={form.pasteLink}
          />
        }
      />
    </Card>
  );
}
