import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { STARTER_PROMPTS } from '../../benchmark/plan/starterPrompts';
import { useDialogs } from '../../components/dialogs';
import { Card, TextButton, TextField } from '../../components/ui';
import { SPACE } from '../../theme';
import { formatPromptCounter } from './formatPromptCounter';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

export function PromptFields({ editor }: Props) {
  const dialogs = useDialogs();
  const promptInputRef = useRef<TextInput>(null);
  const { form } = editor;

  async function chooseStarterPrompt() {
    const starter = await dialogs.showMenu({
      title: 'Starter prompts',
      options: STARTER_PROMPTS.map(value => ({
        value,
        label: value.name,
        description: value.description,
      })),
    });
    if (!starter) {
      return;
    }
    const hasOwnPrompt =
      form.prompt.trim() !== '' &&
      !STARTER_PROMPTS.some(({ prompt }) => prompt === form.prompt);
    const hasOwnName =
      form.name.trim() !== '' &&
      !STARTER_PROMPTS.some(({ name }) => name === form.name);
    const replaceQuestion = {
      title: 'Replace your prompt?',
      message: `“${starter.name}” takes the place of the text you wrote.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    };
    if (!hasOwnPrompt || (await dialogs.confirm(replaceQuestion))) {
      editor.updateForm({
        name: hasOwnName ? form.name : starter.name,
        prompt: starter.prompt,
        maxTokens: String(starter.maxTokens),
      });
    }
  }

  return (
    <Card>
      <TextField
        {...editor.getTextFieldProps('name')}
        placeholder="What this plan tests"
        autoCapitalize="sentences"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => promptInputRef.current?.focus()}
      />
      <TextField
        {...editor.getTextFieldProps('prompt')}
        ref={promptInputRef}
        multiline
        placeholder="The text that every model answers"
        counter={formatPromptCounter(form.prompt)}
      />
      <View style={styles.starterAction}>
        <TextButton
          label="Use a starter prompt"
          onPress={chooseStarterPrompt}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  starterAction: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.lg,
    marginBottom: -SPACE.md,
  },
});
