import { StyleSheet, View } from 'react-native';
import {
  createDefaultSweep,
  getSweepChoices,
  hasSweepValue,
  toggleSweepValue,
} from '../../benchmark/plan/sweepChoices';
import { SWEEP_PARAMETER_LABELS } from '../../benchmark/plan/sweepVariants';
import { useDialogs, type DialogOption } from '../../components/dialogs';
import { useHasGpu } from '../../components/models';
import { FieldFrame, ListRow } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { SPACE } from '../../theme';
import type { ParameterSweep } from '../../types/plan';
import { FIELD_LABELS } from './fieldLabels';
import type { PlanEditor } from './usePlanEditor';
import { ValueChip } from './ValueChip';

type SweepParameter = ParameterSweep['parameter'];

const PARAMETERS: {
  value: SweepParameter;
  description: string;
  needsGpu?: boolean;
}[] = [
  {
    value: 'backend',
    description: 'Neither is always the faster one',
    needsGpu: true,
  },
  {
    value: 'threadCount',
    description: 'More threads can be slower on a phone',
  },
  {
    value: 'gpuLayers',
    description: 'Splits the model between GPU and CPU',
    needsGpu: true,
  },
  { value: 'contextLength', description: 'A longer context takes more memory' },
  { value: 'kvCacheType', description: 'A quantized cache takes less memory' },
  { value: 'flashAttention', description: 'Matters most for long prompts' },
];

interface Props {
  editor: PlanEditor;
}

export function SweepFields({ editor: { form, errors, updateForm } }: Props) {
  const dialogs = useDialogs();
  const device = useAppState('device', state => state.device);
  const hasGpu = useHasGpu();
  const { sweep } = form;

  async function chooseParameter() {
    const parameterOptions = PARAMETERS.map(
      ({ value, description, needsGpu }): DialogOption<SweepParameter> => {
        const isDisabled = needsGpu && !hasGpu;
        return {
          value,
          label: SWEEP_PARAMETER_LABELS[value],
          description: isDisabled
            ? 'This device has no usable GPU'
            : description,
          isSelected: sweep?.parameter === value,
          isDisabled,
        };
      },
    );
    const parameter = await dialogs.showMenu<SweepParameter | 'none'>({
      title: FIELD_LABELS.sweep,
      message: 'Every target runs with every value.',
      options: [
        { value: 'none', label: 'None', isSelected: sweep === null },
        ...parameterOptions,
      ],
    });
    if (parameter !== null && parameter !== sweep?.parameter) {
      updateForm({
        sweep:
          parameter === 'none' ? null : createDefaultSweep(parameter, device),
      });
    }
  }

  return (
    <View>
      <ListRow
        title={FIELD_LABELS.sweep}
        value={sweep ? SWEEP_PARAMETER_LABELS[sweep.parameter] : 'None'}
        hasChevron
        onPress={chooseParameter}
      />
      {sweep && (
        <View style={styles.values}>
          <FieldFrame label="Values" error={errors.sweep}>
            <View style={styles.chips}>
              {getSweepChoices(sweep.parameter, device).map(
                ({ value, label }) => (
                  <ValueChip
                    key={value}
                    label={label}
                    isSelected={hasSweepValue(sweep, value)}
                    onPress={() =>
                      updateForm({
                        sweep: toggleSweepValue(sweep, value, device),
                      })
                    }
                  />
                ),
              )}
            </View>
          </FieldFrame>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
