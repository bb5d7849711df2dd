import path from 'node:path';
import { isFromPreview, resolveInside } from '../../../dev/host/requestGuards';

describe('isFromPreview', () => {
  it.each([
    { host: '127.0.0.1:5173', origin: 'http://127.0.0.1:5173' },
    { host: 'localhost:5173', 'sec-fetch-site': 'same-origin' },
  ])('accepts %j', headers => {
    expect(isFromPreview(headers)).toBe(true);
  });

  it.each([
    { host: '127.0.0.1:5173' },
    { host: '127.0.0.1:5173', origin: 'http://127.0.0.1:8080' },
    { host: '127.0.0.1:5173', 'sec-fetch-site': 'cross-site' },
    { host: 'other.test:5173', origin: 'http://other.test:5173' },
  ])('refuses %j', headers => {
    expect(isFromPreview(headers)).toBe(false);
  });
});

describe('resolveInside', () => {
  it('accepts a nested path', () => {
    expect(resolveInside('data', 'data/a/b')).toBe(path.resolve('data/a/b'));
  });

  it.each(['data/../other', 'data-other/file', 'data', ''])(
    'refuses "%s"',
    filePath => {
      expect(() => resolveInside('data', filePath)).toThrow('outside');
    },
  );
});
