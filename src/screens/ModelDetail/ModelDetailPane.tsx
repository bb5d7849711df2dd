import Trash from 'lucide-react-native/icons/trash';
import { FreeRunNote } from '../../components/FreeRunNote';
import { useModelActions } from '../../components/models';
import {
  Button,
  Card,
  ScreenScroll,
  SectionLabel,
  TextField,
} from '../../components/ui';
import { FileDetailsCard } from './FileDetailsCard';
import { FindBestSettingsRow } from './FindBestSettingsRow';
import { LoadSettingsCard } from './LoadSettingsCard';
import { MemoryFitCard } from './MemoryFitCard';
import { FIELD_LABELS } from './modelFormSchema';
import { ModelStatus } from './ModelStatus';
import type { ModelForm } from './useModelForm';

interface Props {
  form: ModelForm;
}

/** The content of Model detail, which a wide window shows beside the model list. */
export function ModelDetailPane({ form }: Props) {
  const { model } = form;
  const { confirmDeletion } = useModelActions(model);
  return (
    <ScreenScroll>
      <Card>
        <TextField
          label={FIELD_LABELS.displayName}
          value={form.values.displayName}
          error={form.errors.displayName?.[0]}
          onChangeText={displayName => form.editValues({ displayName })}
        />
        <ModelStatus model={model} />
      </Card>
      {model.state === 'ready' && (
        <>
          <SectionLabel title="Memory" />
          <MemoryFitCard form={form} />
        </>
      )}
      {model.state !== 'unsupported' && (
        <>
          <SectionLabel title="Load settings" />
          <LoadSettingsCard form={form} />
        </>
      )}
      {model.state === 'ready' && (
        <>
          <FindBestSettingsRow form={form} />
          <FreeRunNote />
        </>
      )}
      <SectionLabel title="File" />
      <FileDetailsCard model={model} />
      <Button
        label="Delete model"
        variant="danger"
        icon={Trash}
        onPress={confirmDeletion}
      />
    </ScreenScroll>
  );
}
