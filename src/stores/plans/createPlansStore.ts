import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BenchmarkPlan } from '../../types/plan';
import type { Repositories } from '../../types/repositories';
import type { PlansState } from './plansState';

export function createPlansStore(
  repositories: Pick<Repositories, 'models' | 'plans'>,
): StoreApi<PlansState> {
  const mutex = new Mutex();
  return createStore<PlansState>((set, get) => ({
    plans: [],

    loadPlans: () =>
      mutex.runExclusive(async () => {
        const [storedPlans, modelIds] = await Promise.all([
          repositories.plans.listItems(),
          repositories.models.listIds(),
        ]);
        const plans = storedPlans.map(plan => {
          const targetIds = plan.targetIds.filter(targetId =>
            modelIds.includes(targetId),
          );
          return targetIds.length < plan.targetIds.length
            ? { ...plan, targetIds }
            : plan;
        });
        set({ plans });
        const changedPlans = plans.filter(
          (plan, index) => plan !== storedPlans[index],
        );
        if (changedPlans.length > 0) {
          // The next load repeats this cleanup, so a failed write loses nothing.
          await repositories.plans.saveItems(changedPlans).catch(() => {});
        }
      }),

    savePlan: (planId, content) =>
      mutex.runExclusive(async () => {
        const { plans } = get();
        const storedPlan = plans.find(({ id }) => id === planId);
        const updatedAt = new Date().toISOString();
        const plan: BenchmarkPlan = {
          ...content,
          id: storedPlan?.id ?? createUuid(),
          createdAt: storedPlan?.createdAt ?? updatedAt,
          updatedAt,
        };
        await repositories.plans.saveItems([plan]);
        set({
          plans: storedPlan
            ? plans.map(other => (other === storedPlan ? plan : other))
            : [...plans, plan],
        });
        return plan;
      }),

    deletePlan: planId =>
      mutex.runExclusive(async () => {
        await repositories.plans.deleteItem(planId);
        set({ plans: get().plans.filter(({ id }) => id !== planId) });
      }),
  }));
}
