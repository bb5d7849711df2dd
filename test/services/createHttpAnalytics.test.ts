import { createHttpAnalytics } from '../../src/services/createHttpAnalytics';

const ENDPOINT = 'https://analytics.test/events';
const PROPS = { reason: 'run', installId: 'install-1' } as const;

function createFetch(status: number) {
  return jest.fn<ReturnType<typeof fetch>, Parameters<typeof fetch>>(
    async () => new Response(null, { status }),
  );
}

afterEach(() => jest.useRealTimers());

test('sends nothing without an endpoint', async () => {
  const sendRequest = createFetch(204);
  await createHttpAnalytics(null, sendRequest).track('paywall_opened', PROPS);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('posts the event as JSON without cookies', async () => {
  const sendRequest = createFetch(204);
  await createHttpAnalytics(ENDPOINT, sendRequest).track(
    'paywall_opened',
    PROPS,
  );
  expect(sendRequest).toHaveBeenCalledWith(
    ENDPOINT,
    expect.objectContaining({
      method: 'POST',
      credentials: 'omit',
      body: JSON.stringify({ event: 'paywall_opened', props: PROPS }),
    }),
  );
});

test('rejects when the endpoint refuses the event', async () => {
  const analytics = createHttpAnalytics(ENDPOINT, createFetch(403));
  await expect(analytics.track('paywall_opened', PROPS)).rejects.toThrow(
    'HTTP 403',
  );
});

test('aborts a request that gets no response', () => {
  jest.useFakeTimers();
  const sendRequest = createFetch(204).mockReturnValue(new Promise(() => {}));
  createHttpAnalytics(ENDPOINT, sendRequest).track('paywall_opened', PROPS);
  jest.runAllTimers();
  expect(sendRequest.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
});
