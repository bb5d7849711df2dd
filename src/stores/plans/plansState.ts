import type { BenchmarkPlan, PlanContent } from '../../types/plan';

export interface PlansState {
  /** In the order created. */
  plans: BenchmarkPlan[];
  /** Also removes from every plan the targets whose model record no longer exists. */
  loadPlans(): Promise<void>;
  /** Replaces the plan with `planId`, or creates one when `planId` is null. */
  savePlan(planId: string | null, content: PlanContent): Promise<BenchmarkPlan>;
  deletePlan(planId: string): Promise<void>;
}
