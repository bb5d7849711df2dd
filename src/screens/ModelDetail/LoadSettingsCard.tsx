import {
  FLASH_ATTENTION_LABELS,
  KV_CACHE_TYPE_LABELS,
} from '../../benchmark/plan/loadSettingLabels';
import { formatFit, useHasGpu } from '../../components/models';
import {
  Card,
  EqualColumns,
  FieldFrame,
  SegmentedControl,
  TextField,
} from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { useMemoryEstimate } from '../../hooks/useMemoryEstimate';
import {
  FLASH_ATTENTION_MODES,
  KV_CACHE_TYPES,
} from '../../types/loadSettings';
import type { MemoryEstimate } from '../../types/model';
import { formatCount, formatNumber } from '../../utils/formatQuantity';
import { FIELD_LABELS } from './modelFormSchema';
import type { ModelForm } from './useModelForm';

const KV_CACHE_OPTIONS = KV_CACHE_TYPES.map(value => ({
  value,
  label: KV_CACHE_TYPE_LABELS[value],
}));
const FLASH_ATTENTION_OPTIONS = FLASH_ATTENTION_MODES.map(value => ({
  value,
  label: FLASH_ATTENTION_LABELS[value],
}));

/** Repeats the estimate, because the keyboard can push the Memory card out of view. */
function getContextHint(
  { model, loadSettings }: ModelForm,
  estimate: MemoryEstimate,
): string {
  const trainedLength = model.metadata?.trainedContextLength;
  const fit = model.state === 'ready' ? ` ${formatFit(estimate)}.` : '';
  return trainedLength && loadSettings.contextLength > trainedLength
    ? `Longer than the ${formatNumber(trainedLength)} tokens it was trained on.${fit}`
    : `Prompt and output tokens.${fit}`;
}

interface Props {
  form: ModelForm;
}

export function LoadSettingsCard({ form }: Props) {
  const { values, errors, editValues } = form;
  const estimate = useMemoryEstimate(form.model, form.loadSettings);
  const coreCount = useAppState('device', state => state.device.coreCount);
  const hasGpu = useHasGpu();
  const getNumberFieldProps = (
    name: 'contextLength' | 'gpuLayers' | 'threadCount',
  ) => ({
    label: FIELD_LABELS[name],
    value: values[name],
    error: errors[name]?.[0],
    inputMode: 'numeric' as const,
    onChangeText: (text: string) => editValues({ [name]: text }),
  });
  return (
    <Card>
      <TextField
        {...getNumberFieldProps('contextLength')}
        hint={getContextHint(form, estimate)}
      />
      <EqualColumns>
        <TextField
          {...getNumberFieldProps('gpuLayers')}
          hint={hasGpu ? '0 uses only the CPU.' : 'No usable GPU here.'}
        />
        <TextField
          {...getNumberFieldProps('threadCount')}
          placeholder="Auto"
          hint={`${formatCount(coreCount, 'core')} available.`}
        />
      </EqualColumns>
      <FieldFrame label={FIELD_LABELS.kvCacheType}>
        <SegmentedControl
          label={FIELD_LABELS.kvCacheType}
          role="radio"
          options={KV_CACHE_OPTIONS}
          value={values.kvCacheType}
          onChange={kvCacheType => editValues({ kvCacheType })}
        />
      </FieldFrame>
      <FieldFrame
        label={FIELD_LABELS.flashAttention}
        error={errors.flashAttention?.[0]}
      >
        <SegmentedControl
          label={FIELD_LABELS.flashAttention}
          role="radio"
          options={FLASH_ATTENTION_OPTIONS}
          value={values.flashAttention}
          onChange={flashAttention => editValues({ flashAttention })}
        />
      </FieldFrame>
    </Card>
  );
}
