import type { ThermalState } from '../../../src/types/thermal';
import type { RunSetup } from '../../support/seedTargets';
import { getStatuses, installFakeTimers, setUpRun } from './runHarness';

installFakeTimers();

/** Changes the thermal state during the first generation. */
async function startAndHeat(
  thermalState: ThermalState,
  setup: RunSetup = { plan: { repeats: 3 } },
) {
  const harness = await setUpRun(setup);
  await harness.startRun();
  await harness.advanceToToken(1, 3);
  harness.services.device.thermalState = thermalState;
  return harness;
}

describe('at the critical state', () => {
  it('finishes the current measurement and skips the rest', async () => {
    const detail = await (await startAndHeat('critical')).finishRun();
    expect(getStatuses(detail)).toEqual(['ok', 'skipped', 'skipped']);
    expect(detail.run).toMatchObject({
      status: 'failed',
      stopReason: 'thermal',
    });
  });

  it('leaves the free run unused', async () => {
    const { finishRun, stores } = await startAndHeat('critical');
    await finishRun();
    expect(await stores.premium.getState().checkRunAllowance()).toBe('free');
  });

  it('completes when nothing remains to skip', async () => {
    const { run } = await (await startAndHeat('critical', {})).finishRun();
    expect(run.status).toBe('completed');
  });

  it('stops although the state dropped again before the measurement ended', async () => {
    const harness = await startAndHeat('critical', {
      targets: [{ script: { tokensPerSec: 10 } }, {}],
    });
    await jest.advanceTimersByTimeAsync(500);
    harness.services.device.thermalState = 'nominal';
    expect(getStatuses(await harness.finishRun())).toEqual(['ok', 'skipped']);
  });

  it('stops during a cooldown', async () => {
    const harness = await startAndHeat('serious');
    await harness.advanceToStage('coolingDown');
    harness.services.device.thermalState = 'critical';
    expect(getStatuses(await harness.finishRun())).toEqual([
      'ok',
      'skipped',
      'skipped',
    ]);
  });

  it('measures one target after Run anyway', async () => {
    const { services, runPlan } = await setUpRun({ targets: [{}, {}] });
    services.device.thermalState = 'critical';
    expect(getStatuses(await runPlan())).toEqual(['ok', 'skipped']);
  });
});

describe('cooldown', () => {
  const getCooldowns = ({ results }: { results: { cooldownMs: number }[] }) =>
    results.map(result => result.cooldownMs);

  it('waits until a risen state recovers', async () => {
    const harness = await startAndHeat('fair');
    await harness.advanceToStage('coolingDown');
    await jest.advanceTimersByTimeAsync(7500);
    harness.services.device.thermalState = 'nominal';
    expect(getCooldowns(await harness.finishRun())).toEqual([0, 8000, 0]);
  });

  it('times out after a minute and takes the new state as the reference', async () => {
    const { finishRun } = await startAndHeat('fair');
    expect(getCooldowns(await finishRun())).toEqual([0, 60_000, 0]);
  });

  it('ends one wait on Skip', async () => {
    const harness = await startAndHeat('fair');
    await harness.advanceToStage('coolingDown');
    await jest.advanceTimersByTimeAsync(2500);
    harness.getState().skipCooldown();
    expect(getCooldowns(await harness.finishRun())).toEqual([0, 2500, 60_000]);
  });

  it('does not wait for a state that the run started in', async () => {
    const { services, runPlan } = await setUpRun({ plan: { repeats: 2 } });
    services.device.thermalState = 'serious';
    expect(getCooldowns(await runPlan())).toEqual([0, 0]);
  });

  it("applies the plan's fixed wait before every measurement except the first", async () => {
    const { runPlan } = await setUpRun({
      plan: { repeats: 3, fixedCooldownMs: 90_000 },
    });
    expect(getCooldowns(await runPlan())).toEqual([0, 90_000, 90_000]);
  });

  it('ends on Cancel without another load', async () => {
    const harness = await startAndHeat('fair');
    await harness.advanceToStage('coolingDown');
    harness.getState().cancelRun();
    const { run } = await harness.finishRun();
    expect(run.status).toBe('cancelled');
    expect(harness.getLoadOrder()).toBe('A');
  });
});
