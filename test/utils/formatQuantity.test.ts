import {
  formatDuration,
  formatFileSize,
  formatMemorySize,
  formatNumber,
} from '../../src/utils/formatQuantity';

test.each([
  [13_690, 0, '13,690'],
  [41.25001, 1, '41.3'],
  [-1234.5, 1, '-1,234.5'],
  [999.96, 1, '1,000.0'],
])(
  'formats the number %d with %d fraction digits as %s',
  (value, fractionDigits, expected) => {
    expect(formatNumber(value, fractionDigits)).toBe(expected);
  },
);

test.each([
  [12, '1 kB'],
  [2_100_000, '2.1 MB'],
  [760_000_000, '760 MB'],
  [999_700_000, '1.0 GB'],
  [41_000_000_000, '41 GB'],
])(
  'formats a file of %d bytes in decimal units as %s',
  (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  },
);

test('formats memory in binary units', () => {
  expect(formatMemorySize(8 * 1024 ** 3)).toBe('8.0 GB');
});

test.each([
  [42_000, '42 s'],
  [59_800, '1 min'],
  [3_900_000, '1 h 5 min'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
