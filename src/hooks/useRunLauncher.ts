import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDialogs } from '../components/dialogs';
import type { AppNavigation } from '../navigation/routes';
import type { StartRunOutcome } from '../stores/run/runState';
import type { BenchmarkPlan } from '../types/plan';
import { getThermalLevel } from '../types/thermal';
import { useAppStores } from './useAppStores';
import { usePremiumGate } from './usePremiumGate';

type ConditionWarning = Extract<StartRunOutcome, { status: 'warning' }>;

function describeWarning({ thermalState, isLowPowerMode }: ConditionWarning) {
  const isHot = getThermalLevel(thermalState) >= getThermalLevel('serious');
  const sentences = [
    isHot &&
      `The thermal state is ${thermalState}, so the device is slowing itself down. Let it cool for figures you can trust.`,
    isLowPowerMode &&
      'Low-power mode limits the processor, so speeds will read low. Turn it off to measure full speed.',
  ];
  return {
    title: isHot ? 'This device is hot' : 'Low-power mode is on',
    message: sentences.filter(Boolean).join('\n\n'),
  };
}

/** Starts a plan from any screen, passing through the Paywall or the conditions warning when they apply. */
export function useRunLauncher(): {
  launchPlan(plan: BenchmarkPlan): Promise<void>;
} {
  const navigation = useNavigation<AppNavigation>();
  const dialogs = useDialogs();
  const stores = useAppStores();
  const { openPaywall } = usePremiumGate();

  async function startRun(
    plan: BenchmarkPlan,
    ignoreWarning: boolean,
  ): Promise<void> {
    const outcome = await stores.run
      .getState()
      .startRun(plan, { ignoreWarning });
    switch (outcome.status) {
      case 'started':
        // Back from the run and from its results leads to Home, wherever the run started.
        return navigation.dispatch(state =>
          CommonActions.reset({
            index: 1,
            routes: [
              { name: 'Home', key: state.routes[0]?.key },
              { name: 'RunProgress' },
            ],
          }),
        );
      case 'busy':
        return stores.run.getState().activeRun
          ? navigation.navigate('RunProgress')
          : undefined;
      case 'paywall':
        return openPaywall('run', () => launchPlan(plan));
      case 'noTargets':
        return navigation.navigate('PlanEditor', { planId: plan.id });
      case 'warning':
        if (
          await dialogs.confirm({
            ...describeWarning(outcome),
            confirmLabel: 'Run anyway',
          })
        ) {
          await startRun(plan, true);
        }
    }
  }

  async function launchPlan(plan: BenchmarkPlan): Promise<void> {
    await dialogs.runAction("Couldn't start the run", () =>
      startRun(plan, false),
    );
  }

  return { launchPlan };
}
