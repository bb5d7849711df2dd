import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { IconButton, ListRow } from '../../components/ui';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import type { AppNavigation } from '../../navigation/routes';
import type { BenchmarkPlan } from '../../types/plan';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatQuantity';

function describePlan(
  plan: BenchmarkPlan,
  lastRunAt: string | undefined,
): string {
  const targets =
    plan.targetIds.length === 0
      ? 'No targets'
      : formatCount(plan.targetIds.length, 'target');
  const lastRun = lastRunAt
    ? `Last run ${formatDateTime(lastRunAt).replace(/^(Today|Yesterday)/, day => day.toLowerCase())}`
    : 'Not run yet';
  return `${targets} · ${lastRun}`;
}

interface Props {
  plan: BenchmarkPlan;
  lastRunAt: string | undefined;
}

/** Memoized, so that Show more and a finished run render only the rows that change. */
export const PlanRow = memo(function PlanRowContent({
  plan,
  lastRunAt,
}: Props) {
  const navigation = useNavigation<AppNavigation>();
  const { launchPlan } = useRunLauncher();
  return (
    <ListRow
      title={plan.name}
      subtitle={describePlan(plan, lastRunAt)}
      onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
      control={
        <IconButton
          icon={Play}
          label={`Run ${plan.name}`}
          tone="accent"
          isFilled
          onPress={() => launchPlan(plan)}
        />
      }
    />
  );
});
