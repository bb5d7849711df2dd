import { FREE_RUN_FLAG_NAME } from '../../../src/premium/freeRunFlag';
import { launchApp } from '../../../src/stores/launchApp';
import type { FakeServices } from '../../fakes/createFakeServices';
import {
  reinstallApp,
  runPlan,
  seedScenario,
} from '../../support/premiumScenario';

async function getAllowanceAfterLaunch(services: FakeServices) {
  const { stores } = await launchApp(services);
  return stores.premium.getState().checkRunAllowance();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a completed run uses the free run', async () => {
  const { services, plan } = await seedScenario();
  const { stores } = await launchApp(services);
  await runPlan(stores, plan);
  expect(services.secureFlag.flags.get(FREE_RUN_FLAG_NAME)).toBe(true);
  expect(await stores.run.getState().startRun(plan)).toEqual({
    status: 'paywall',
  });
});

test('a kill between completion and the flag write still uses the free run', async () => {
  const { services } = await seedScenario({ hasFreeRun: true });
  expect(await getAllowanceAfterLaunch(services)).toBe('denied');
  expect(await getAllowanceAfterLaunch(reinstallApp(services))).toBe('denied');
});

test('a failed flag write still denies the next run', async () => {
  const { services, plan } = await seedScenario();
  services.secureFlag.isWritable = false;
  const { stores } = await launchApp(services);
  await runPlan(stores, plan);
  expect(await stores.premium.getState().checkRunAllowance()).toBe('denied');
});

test('a failed flag write is repeated at launch, also after the run was deleted', async () => {
  const { services } = await seedScenario({ hasFreeRun: true });
  services.secureFlag.isWritable = false;
  const { stores } = await launchApp(services);
  await stores.data.getState().deleteAllData();
  services.secureFlag.isWritable = true;
  await launchApp(services);
  expect(services.secureFlag.flags.get(FREE_RUN_FLAG_NAME)).toBe(true);
});

test('a set flag is not written again', async () => {
  const { services } = await seedScenario({ hasFreeRun: true });
  const setFlag = jest.spyOn(services.secureFlag, 'setFlag');
  await getAllowanceAfterLaunch(services);
  await getAllowanceAfterLaunch(services);
  expect(setFlag).toHaveBeenCalledTimes(1);
});

test('a cancelled run leaves the free run unused', async () => {
  const { services, plan } = await seedScenario();
  const { stores } = await launchApp(services);
  const run = await runPlan(stores, plan, stores.run.getState().cancelRun);
  expect(run?.status).toBe('cancelled');
  expect(await getAllowanceAfterLaunch(services)).toBe('free');
});

test('a run stopped by heat leaves the free run unused', async () => {
  const { services, plan } = await seedScenario();
  const { stores } = await launchApp(services);
  const run = await runPlan(stores, plan, () => {
    services.device.thermalState = 'critical';
  });
  expect(run?.stopReason).toBe('thermal');
  expect(await getAllowanceAfterLaunch(services)).toBe('free');
});

test('a run that failed in a kill leaves the free run unused', async () => {
  const { services, plan } = await seedScenario();
  const firstLaunch = await launchApp(services);
  await firstLaunch.stores.run.getState().startRun(plan);
  const { stores } = await launchApp(services);
  expect(stores.history.getState().latestRun?.status).toBe('failed');
  expect(await stores.premium.getState().checkRunAllowance()).toBe('free');
});

test('a premium run leaves the free run unused', async () => {
  const { services, plan } = await seedScenario({ isPremium: true });
  const { stores } = await launchApp(services);
  await runPlan(stores, plan);
  expect(services.secureFlag.flags.size).toBe(0);
});

test('a failed flag read denies a free user only until the next successful read', async () => {
  const { services } = await seedScenario();
  const { checkRunAllowance } = (
    await launchApp(services)
  ).stores.premium.getState();
  services.secureFlag.isReadable = false;
  expect(await checkRunAllowance()).toBe('denied');
  services.secureFlag.isReadable = true;
  expect(await checkRunAllowance()).toBe('free');
});

test('a failed flag read does not block a premium user', async () => {
  const { services } = await seedScenario({ isPremium: true });
  services.secureFlag.isReadable = false;
  expect(await getAllowanceAfterLaunch(services)).toBe('premium');
});

test('a premium user runs offline', async () => {
  const { services, plan } = await seedScenario({
    isPremium: true,
    hasFreeRun: true,
  });
  services.network.setConnected(false);
  services.billing.setMode('unreachable');
  const { stores } = await launchApp(services);
  expect((await runPlan(stores, plan))?.status).toBe('completed');
});
