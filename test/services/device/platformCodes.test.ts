import {
  toExitReason,
  toThermalState,
} from '../../../src/services/device/platformCodes';

it("maps iOS's four thermal levels", () => {
  expect([0, 1, 2, 3].map(level => toThermalState('ios', level))).toEqual([
    'nominal',
    'fair',
    'serious',
    'critical',
  ]);
});

it("maps Android's seven thermal levels", () => {
  expect(
    [0, 1, 2, 3, 4, 5, 6].map(level => toThermalState('android', level)),
  ).toEqual([
    'nominal',
    'fair',
    'fair',
    'serious',
    'critical',
    'critical',
    'critical',
  ]);
});

it.each([
  ['REASON_LOW_MEMORY', 'lowMemory', { reason: 3 }],
  [
    'SIGKILL without low-memory reporting',
    'lowMemory',
    { reason: 2, status: 9, reportsLowMemoryKills: false },
  ],
  ['SIGKILL with low-memory reporting', 'unknown', { reason: 2, status: 9 }],
  [
    'the memory limiter',
    'lowMemory',
    { reason: 13, description: 'MemoryLimiter:AnonSwap' },
  ],
  ['REASON_OTHER', 'unknown', { reason: 13 }],
  ['REASON_CRASH', 'crash', { reason: 4 }],
  ['REASON_CRASH_NATIVE', 'crash', { reason: 5 }],
  ['REASON_ANR', 'crash', { reason: 6 }],
  ['REASON_USER_REQUESTED', 'userRequest', { reason: 10 }],
  ['REASON_PACKAGE_UPDATED', 'unknown', { reason: 16 }],
])('maps an exit by %s to %s', (_, expected, fields) => {
  const exit = {
    status: 0,
    description: null,
    reportsLowMemoryKills: true,
    ...fields,
  };

  expect(toExitReason(exit)).toBe(expected);
});

it('maps a missing exit record to unknown', () => {
  expect(toExitReason(null)).toBe('unknown');
});
