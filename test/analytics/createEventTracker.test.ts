import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeAnalytics } from '../../dev/analytics.fake';
import {
  createEventTracker,
  MAX_QUEUE_LENGTH,
} from '../../src/analytics/createEventTracker';

const INSTALL_ID = '0b0e7a52-6c1f-4d0e-9a55-3f2f4f1c8e11';

function setUpTracker() {
  const analytics = createFakeAnalytics();
  const state = {
    analyticsOptOut: false,
    isConnected: true,
    isMeasuring: false,
  };
  const getInstallId = jest.fn(async () => INSTALL_ID);
  const tracker = createEventTracker({
    analytics,
    network: { isConnected: async () => state.isConnected },
    getPreferences: () => state,
    getInstallId,
    isMeasuring: () => state.isMeasuring,
  });

  async function trackEvent(runCount = 1) {
    tracker.track('export_shared', { format: 'csv', runCount });
    await flushPromises();
  }

  async function endMeasurement() {
    state.isMeasuring = false;
    tracker.flushEvents();
    await flushPromises();
  }

  return { analytics, state, getInstallId, trackEvent, endMeasurement };
}

test('sends an event with the install id', async () => {
  const { analytics, trackEvent } = setUpTracker();
  await trackEvent();
  expect(analytics.events).toEqual([
    {
      event: 'export_shared',
      props: { format: 'csv', runCount: 1, installId: INSTALL_ID },
    },
  ]);
});

test('neither sends nor creates an install id after an opt-out', async () => {
  const { analytics, state, getInstallId, trackEvent } = setUpTracker();
  state.analyticsOptOut = true;
  await trackEvent();
  expect(analytics.events).toEqual([]);
  expect(getInstallId).not.toHaveBeenCalled();
});

test('discards queued events after an opt-out', async () => {
  const { analytics, state, trackEvent, endMeasurement } = setUpTracker();
  state.isMeasuring = true;
  await trackEvent();
  state.analyticsOptOut = true;
  await endMeasurement();
  expect(analytics.events).toEqual([]);
});

test.each(['analyticsOptOut', 'isMeasuring'] as const)(
  'does not send when %s turns true while the install id loads',
  async key => {
    const { analytics, state, trackEvent } = setUpTracker();
    const tracking = trackEvent();
    state[key] = true;
    await tracking;
    expect(analytics.events).toEqual([]);
  },
);

test('holds events during a measurement and sends them in order afterwards', async () => {
  const { analytics, state, trackEvent, endMeasurement } = setUpTracker();
  state.isMeasuring = true;
  await trackEvent(1);
  await trackEvent(2);
  expect(analytics.events).toEqual([]);
  await endMeasurement();
  expect(analytics.events).toMatchObject([
    { props: { runCount: 1 } },
    { props: { runCount: 2 } },
  ]);
});

test('drops the events that exceed the queue limit', async () => {
  const { analytics, state, trackEvent, endMeasurement } = setUpTracker();
  state.isMeasuring = true;
  for (let index = 0; index < MAX_QUEUE_LENGTH + 5; index += 1) {
    await trackEvent();
  }
  await endMeasurement();
  expect(analytics.events).toHaveLength(MAX_QUEUE_LENGTH);
});

test('drops an event tracked offline', async () => {
  const { analytics, state, trackEvent } = setUpTracker();
  state.isConnected = false;
  await trackEvent(1);
  state.isConnected = true;
  await trackEvent(2);
  expect(analytics.events).toMatchObject([{ props: { runCount: 2 } }]);
});

test('drops a refused event and sends the next one', async () => {
  const { analytics, trackEvent } = setUpTracker();
  jest.spyOn(analytics, 'track').mockRejectedValueOnce(new Error('HTTP 403'));
  await trackEvent(1);
  await trackEvent(2);
  expect(analytics.events).toMatchObject([{ props: { runCount: 2 } }]);
});
