import type { Analytics } from '../src/types/services/analytics';

interface RecordedEvent {
  event: string;
  props: { installId: string };
}

export interface FakeAnalytics extends Analytics {
  readonly events: RecordedEvent[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: RecordedEvent[] = [];
  return {
    events,
    async track(event, props) {
      events.push({ event, props });
    },
  };
}
