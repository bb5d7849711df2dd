import {
  createNetworkMonitor,
  type NetInfoLibrary,
} from '../../src/services/createNetworkMonitor';

function createMonitor(overrides: Partial<NetInfoLibrary>) {
  return createNetworkMonitor({
    addEventListener: jest.fn(),
    configure: jest.fn(),
    refresh: jest.fn(),
    ...overrides,
  });
}

it("disables the library's requests to its reachability server", () => {
  const configure = jest.fn();

  createMonitor({ configure });

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  const monitor = createMonitor({ refresh: async () => ({ isConnected }) });

  expect(await monitor.isConnected()).toBe(expected);
});

it('notifies only when connectivity changes', () => {
  const notifications: boolean[] = [];
  const monitor = createMonitor({
    addEventListener(listener) {
      [true, true, false, false, true].forEach(isConnected =>
        listener({ isConnected }),
      );
      return () => {};
    },
  });

  monitor.subscribe(isConnected => notifications.push(isConnected));

  expect(notifications).toEqual([true, false, true]);
});
