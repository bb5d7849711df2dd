import { Disclosure, TextField, ToggleField } from '../../components/ui';
import { FIELD_LABELS } from './fieldLabels';
import { formatPromptCounter } from './formatPromptCounter';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

export function AdvancedFields({
  editor: { form, errors, updateForm, getTextFieldProps },
}: Props) {
  const setCount = [
    form.systemPrompt !== '',
    form.enableThinking,
    form.cooldownSeconds.trim() !== '',
  ].filter(Boolean).length;
  return (
    <Disclosure
      title="More options"
      value={setCount === 0 ? null : `${setCount} set`}
      isForcedOpen={Boolean(errors.systemPrompt ?? errors.cooldownSeconds)}
    >
      <TextField
        {...getTextFieldProps('systemPrompt')}
        multiline
        placeholder="None"
        counter={formatPromptCounter(form.systemPrompt)}
      />
      <ToggleField
        label={FIELD_LABELS.enableThinking}
        description="Lets reasoning models think before they answer."
        isOn={form.enableThinking}
        onChange={enableThinking => updateForm({ enableThinking })}
      />
      <TextField
        {...getTextFieldProps('cooldownSeconds')}
        inputMode="numeric"
        placeholder="None"
        hint="A pause between measurements. The run also waits by itself when the device warms up."
      />
    </Disclosure>
  );
}
