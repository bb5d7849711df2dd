import { buildRunRows } from '../../benchmark/plan/buildRunRows';
import { createRun } from '../../benchmark/runner/runRecords';
import type { BenchmarkPlan } from '../../types/plan';
import type { BenchmarkRun } from '../../types/run';
import { getThermalLevel } from '../../types/thermal';
import type { ThermalState } from '../../types/thermal';
import type { RunDependencies } from './runDependencies';
import type { StartRunOutcome } from './runState';

export interface PreparedRun {
  status: 'prepared';
  run: BenchmarkRun;
  isFreeRun: boolean;
  thermalState: ThermalState;
}

/** Applies the checks that precede a run, and snapshots the run when all pass. */
export async function prepareRun(
  { services, stores }: RunDependencies,
  plan: BenchmarkPlan,
  ignoreWarning: boolean,
): Promise<PreparedRun | StartRunOutcome> {
  const allowance = await stores.premium.getState().checkRunAllowance();
  if (allowance === 'denied') {
    return { status: 'paywall' };
  }
  const rows = buildRunRows(plan, stores.models.getState().models);
  if (rows.length === 0) {
    return { status: 'noTargets' };
  }
  const [{ thermalState }, powerStart] = await Promise.all([
    services.device.getStatus(),
    services.device.getPowerState(),
  ]);
  const { isLowPowerMode } = powerStart;
  const isHot = getThermalLevel(thermalState) >= getThermalLevel('serious');
  if ((isHot || isLowPowerMode) && !ignoreWarning) {
    return { status: 'warning', thermalState, isLowPowerMode };
  }

  const { device, engineInfo } = stores.device.getState();
  const run = createRun(plan, rows, {
    device,
    appVersion: services.appInfo.version,
    engineVersion: engineInfo.version,
    engineSystemInfo: null,
    isDebugBuild: services.appInfo.isDebugBuild,
    powerStart,
    powerEnd: null,
  });
  return {
    status: 'prepared',
    run,
    isFreeRun: allowance === 'free',
    thermalState,
  };
}
