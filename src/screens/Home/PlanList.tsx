import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { FreeRunNote } from '../../components/FreeRunNote';
import { IconTile, ListRow, RowGroup, SectionLabel } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { AppNavigation } from '../../navigation/routes';
import type { BenchmarkPlan } from '../../types/plan';
import { formatCount } from '../../utils/formatQuantity';
import { PlanRow } from './PlanRow';

const INITIAL_PLAN_COUNT = 6;
const PLAN_PAGE_SIZE = 20;

export function PlanList() {
  const navigation = useNavigation<AppNavigation>();
  const plans = useAppState('plans', state => state.plans);
  const planStatistics = useAppState('history', state => state.overview.plans);
  const [shownCount, setShownCount] = useState(INITIAL_PLAN_COUNT);

  const lastRunByPlanId = new Map(
    planStatistics.map(({ planId, lastRunAt }) => [planId, lastRunAt]),
  );
  const getLastUseMs = (plan: BenchmarkPlan) =>
    Math.max(
      Date.parse(plan.updatedAt),
      Date.parse(lastRunByPlanId.get(plan.id) ?? plan.updatedAt),
    );
  const shownPlans = [...plans]
    .sort((first, second) => getLastUseMs(second) - getLastUseMs(first))
    .slice(0, shownCount);
  const hiddenCount = plans.length - shownPlans.length;

  return (
    <>
      <SectionLabel title="Plans" />
      <RowGroup>
        {plans.length === 0 && (
          <ListRow
            title="Write your first plan"
            subtitle="A plan is one prompt and the models to compare on it."
            leading={<IconTile icon={ClipboardList} />}
            hasChevron
            onPress={() => navigation.navigate('PlanEditor')}
          />
        )}
        {shownPlans.map(plan => (
          <PlanRow
            key={plan.id}
            plan={plan}
            lastRunAt={lastRunByPlanId.get(plan.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title="Show more"
            titleTone="accent"
            value={formatCount(hiddenCount, 'more plan')}
            onPress={() => setShownCount(shownCount + PLAN_PAGE_SIZE)}
          />
        )}
      </RowGroup>
      {plans.length > 0 && <FreeRunNote />}
    </>
  );
}
