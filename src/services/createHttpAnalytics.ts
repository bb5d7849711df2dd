import type { Analytics } from '../types/services/analytics';

const REQUEST_TIMEOUT_MS = 10_000;

/** Posts each event to `endpoint` as JSON. Sends nothing when `endpoint` is null. */
export function createHttpAnalytics(
  endpoint: string | null,
  sendRequest: typeof fetch,
): Analytics {
  return {
    async track(event, props) {
      if (endpoint === null) {
        return;
      }
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await sendRequest(endpoint, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ event, props }),
          // A cookie would link events across install ids.
          credentials: 'omit',
          signal: controller.signal,
        });
        if (!response.ok) {
          throw new Error(
            `The analytics endpoint returned HTTP ${response.status}.`,
          );
        }
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
