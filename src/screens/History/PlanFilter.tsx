import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { StyleSheet, View } from 'react-native';
import { useDialogs, type DialogOption } from '../../components/dialogs';
import { AppText, Touchable } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import { MIN_TOUCH_SIZE, RADIUS, SPACE, useColors } from '../../theme';
import { formatCount } from '../../utils/formatQuantity';

interface Props {
  planId: string | null;
  onChange: (planId: string | null) => void;
}

export function PlanFilter({ planId, onChange }: Props) {
  const colors = useColors();
  const dialogs = useDialogs();
  const overview = useAppState('history', history => history.overview);
  const plans = useAppState('plans', state => state.plans);

  const allPlansOption = {
    value: { planId: null },
    label: 'All plans',
    description: formatCount(overview.runCount, 'run'),
    isSelected: planId === null,
  };
  const planOptions = overview.plans.map(statistics => {
    const plan = plans.find(({ id }) => id === statistics.planId);
    const runCount = formatCount(statistics.runCount, 'run');
    return {
      value: { planId: statistics.planId },
      label: plan?.name ?? statistics.planName,
      description: plan ? runCount : `${runCount} · Deleted plan`,
      isSelected: statistics.planId === planId,
    };
  });
  const options: DialogOption<{ planId: string | null }>[] = [
    allPlansOption,
    ...planOptions,
  ];
  const selected = options.find(option => option.isSelected) ?? allPlansOption;

  async function choosePlan() {
    const choice = await dialogs.showMenu({ title: 'Filter by plan', options });
    if (choice) {
      onChange(choice.planId);
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Filter by plan: ${selected.label}`}
        onPress={choosePlan}
        style={[styles.button, { backgroundColor: colors.field }]}
      >
        <ListFilter
          size={16}
          color={planId === null ? colors.mutedText : colors.accent}
        />
        <AppText
          variant="footnote"
          isBold
          numberOfLines={1}
          style={styles.label}
        >
          {selected.label}
        </AppText>
        <ChevronDown size={16} color={colors.mutedText} />
      </Touchable>
      <AppText variant="footnote" tone="neutral" isFigure>
        {selected.description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
