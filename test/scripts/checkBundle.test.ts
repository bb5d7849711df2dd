import { checkBundle } from '../../scripts/checkNative/checkBundle';

const BUNDLE = { bytecodeSizeBytes: 5_500_000, sourcePaths: ['App.tsx'] };

test('accepts bytecode at the size limit', () => {
  expect(checkBundle(BUNDLE)).toContain('5.50 MB of bytecode');
});

test('rejects bytecode above the size limit', () => {
  expect(() =>
    checkBundle({ ...BUNDLE, bytecodeSizeBytes: 5_500_001 }),
  ).toThrow('exceeds the limit of 5.5 MB');
});

test('rejects a bundle that contains a development module', () => {
  expect(() =>
    checkBundle({ ...BUNDLE, sourcePaths: ['App.tsx', 'dev/main.tsx'] }),
  ).toThrow('contains tooling: dev/main.tsx');
});
