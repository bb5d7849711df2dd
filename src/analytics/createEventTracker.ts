import type { Preferences } from '../types/preferences';
import type { Analytics, EventTracker } from '../types/services/analytics';
import type { NetworkMonitor } from '../types/services/platform';

export const MAX_QUEUE_LENGTH = 50;

interface Dependencies {
  analytics: Analytics;
  network: Pick<NetworkMonitor, 'isConnected'>;
  getPreferences(): Pick<Preferences, 'analyticsOptOut'>;
  /** Creates the random install id on first use. */
  getInstallId(): Promise<string>;
  isMeasuring(): boolean;
}

interface QueuedEventTracker extends EventTracker {
  /** Sends the events that were queued during a measurement. */
  flushEvents(): void;
}

type SendEvent = (installId: string) => Promise<void>;

/** Sends events one at a time and drops them when offline, refused or opted out. */
export function createEventTracker({
  analytics,
  network,
  getPreferences,
  getInstallId,
  isMeasuring,
}: Dependencies): QueuedEventTracker {
  let queue: SendEvent[] = [];
  let isSending = false;

  /** Also discards the queue after an opt-out. */
  function canSendEvent(): boolean {
    if (getPreferences().analyticsOptOut) {
      queue = [];
    }
    return queue.length > 0 && !isMeasuring();
  }

  async function sendQueuedEvents() {
    isSending = true;
    try {
      while (canSendEvent()) {
        if (!(await network.isConnected())) {
          queue = [];
          return;
        }
        const installId = await getInstallId();
        // A run can start, or the user can opt out, during the awaits above.
        if (canSendEvent()) {
          await queue.shift()?.(installId);
        }
      }
    } catch {
      // Delivery is best effort, and the later events would fail in the same way.
      queue = [];
    } finally {
      isSending = false;
    }
  }

  function flushEvents() {
    if (!isSending) {
      sendQueuedEvents();
    }
  }

  return {
    flushEvents,
    track(event, props) {
      if (
        !getPreferences().analyticsOptOut &&
        queue.length < MAX_QUEUE_LENGTH
      ) {
        queue.push(installId =>
          analytics.track(event, { ...props, installId }),
        );
      }
      flushEvents();
    },
  };
}
