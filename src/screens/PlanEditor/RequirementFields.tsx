import {
  AppText,
  Disclosure,
  EqualColumns,
  TextField,
} from '../../components/ui';
import { requirementKeySchema } from '../../types/summary';
import type { PlanEditor } from './usePlanEditor';

interface Props {
  editor: PlanEditor;
}

export function RequirementFields({
  editor: { form, errors, getTextFieldProps },
}: Props) {
  const keys = requirementKeySchema.options;
  const limitCount = keys.filter(key => form[key].trim() !== '').length;
  return (
    <Disclosure
      title="Requirements"
      value={limitCount === 0 ? 'None' : `${limitCount} set`}
      isForcedOpen={keys.some(key => errors[key])}
    >
      <AppText variant="footnote" tone="neutral">
        Results shows which targets meet your limits. Reply time is first output
        plus generation.
      </AppText>
      <EqualColumns minColumnWidth={145}>
        <TextField
          {...getTextFieldProps('minTokensPerSec')}
          inputMode="decimal"
          placeholder="Any"
        />
        <TextField
          {...getTextFieldProps('maxFirstTokenMs')}
          inputMode="numeric"
          placeholder="Any"
        />
      </EqualColumns>
      <EqualColumns minColumnWidth={145}>
        <TextField
          {...getTextFieldProps('maxReplyMs')}
          inputMode="numeric"
          placeholder="Any"
        />
        <TextField
          {...getTextFieldProps('maxMemoryMB')}
          inputMode="numeric"
          placeholder="Any"
        />
      </EqualColumns>
    </Disclosure>
  );
}
