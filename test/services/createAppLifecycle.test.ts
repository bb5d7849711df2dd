import type { AppStateStatus } from 'react-native';
import { createAppLifecycle } from '../../src/services/createAppLifecycle';

function recordNotifications(states: AppStateStatus[]): boolean[] {
  const notifications: boolean[] = [];
  createAppLifecycle({
    currentState: 'active',
    addEventListener(_, listener) {
      states.forEach(state => listener(state));
      return { remove() {} };
    },
  }).subscribe(isForeground => notifications.push(isForeground));
  return notifications;
}

it('ignores a system overlay such as Control Center', () => {
  expect(recordNotifications(['inactive', 'active'])).toEqual([]);
});

it('notifies once on leaving the foreground and once on returning', () => {
  expect(
    recordNotifications(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});
