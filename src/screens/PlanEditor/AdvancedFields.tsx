import { StyleSheet, View } from 'react-native';
import { AppText, Disclosure, TextField, Toggle } from '../../components/ui';
import { SPACE } from '../../theme';
import { FIELD_LABELS } from './fieldLabels';
import { formatPromptCounter } from './formatPromptCounter';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

export function AdvancedFields({
  editor: { form, errors, updateForm, getTextFieldProps },
}: Props) {
  const activeOptions = [
    form.systemPrompt !== '' && 'System prompt',
    form.enableThinking && 'Thinking',
    form.cooldownSeconds.trim() !== '' && 'Cooldown',
  ].filter(Boolean);
  return (
    <Disclosure
      title="More options"
      value={activeOptions.join(', ')}
      isForcedOpen={Boolean(errors.systemPrompt ?? errors.cooldownSeconds)}
    >
      <TextField
        {...getTextFieldProps('systemPrompt')}
        multiline
        placeholder="None"
        counter={formatPromptCounter(form.systemPrompt)}
      />
      <View style={styles.toggleRow}>
        <View style={styles.toggleLabels}>
          <AppText isBold>{FIELD_LABELS.enableThinking}</AppText>
          <AppText variant="footnote" tone="neutral">
            Lets reasoning models think before they answer.
          </AppText>
        </View>
        <Toggle
          label={FIELD_LABELS.enableThinking}
          isOn={form.enableThinking}
          onChange={enableThinking => updateForm({ enableThinking })}
        />
      </View>
      <TextField
        {...getTextFieldProps('cooldownSeconds')}
        inputMode="numeric"
        placeholder="None"
        hint="A pause between measurements. The run also waits by itself when the device warms up."
      />
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  toggleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  toggleLabels: { flex: 1 },
});
