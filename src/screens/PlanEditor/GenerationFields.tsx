import {
  Card,
  EqualColumns,
  SectionLabel,
  Stepper,
  TextField,
} from '../../components/ui';
import { REPEATS_RANGE } from '../../constants/limits';
import { FIELD_LABELS } from './fieldLabels';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

export function GenerationFields({
  editor: { form, updateForm, getTextFieldProps },
}: Props) {
  return (
    <>
      <SectionLabel title="Generation" />
      <Card>
        <EqualColumns>
          <TextField {...getTextFieldProps('maxTokens')} inputMode="numeric" />
          <TextField
            {...getTextFieldProps('temperature')}
            inputMode="decimal"
          />
        </EqualColumns>
        <EqualColumns>
          <TextField {...getTextFieldProps('seed')} inputMode="numeric" />
          <Stepper
            label={FIELD_LABELS.repeats}
            value={form.repeats}
            range={REPEATS_RANGE}
            onChange={repeats => updateForm({ repeats })}
          />
        </EqualColumns>
      </Card>
    </>
  );
}
