import fc from 'fast-check';
import { buildResolveUrl } from '../../../src/models/url/hubUrls';
import { parseModelLink } from '../../../src/models/url/parseModelLink';

const PARAMETERS = { seed: 1, numRuns: 500 };

const hostArbitrary = fc
  .stringMatching(/^[a-z]{1,12}$/)
  .map(label => `${label}.example`);
const repoNameArbitrary = fc.stringMatching(/^\w[\w.-]{0,12}-gguf$/);
const segmentArbitrary = fc
  .string({ unit: 'grapheme', minLength: 1 })
  .filter(text => !text.includes('/') && text !== '.' && text !== '..');

test('returns a link or a message for any text', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', 'https://', 'https://hub.example/a/b/blob/main/'),
      fc.string({ unit: 'binary' }),
      (prefix, text) => {
        const link = parseModelLink(prefix + text);
        expect(
          link.status === 'valid' ? (link.hub ?? link.file) : link.message,
        ).toBeTruthy();
      },
    ),
    PARAMETERS,
  );
});

test('pasted decoration never changes the repository', () => {
  fc.assert(
    fc.property(
      fc.record({
        host: hostArbitrary,
        owner: repoNameArbitrary,
        name: repoNameArbitrary,
        scheme: fc.constantFrom('', 'https://', 'HTTPS://'),
        suffix: fc.constantFrom('', '/', '?a=1', '#files', '/?a=/#b'),
        quotes: fc.constantFrom(['', ''], ['"', '"'], ["'", "'"], ['<', '>']),
        space: fc.stringMatching(/^[ \t\r\n]{0,3}$/),
      }),
      ({ host, owner, name, scheme, suffix, quotes, space }) => {
        const url = `${scheme}${host.toUpperCase()}/${owner}/${name}${suffix}`;
        expect(parseModelLink(space + quotes.join(url) + space)).toMatchObject({
          hub: {
            repository: {
              origin: `https://${host}`,
              repoId: `${owner}/${name}`,
            },
          },
        });
      },
    ),
    PARAMETERS,
  );
});

test('a resolve URL parses back to its revision and file path', () => {
  fc.assert(
    fc.property(
      segmentArbitrary,
      fc.array(segmentArbitrary, { minLength: 1, maxLength: 3 }),
      (revision, segments) => {
        const filePath = `${segments.join('/')}.gguf`;
        const repository = {
          origin: 'https://hub.example',
          repoId: 'acme/birch',
          revision,
          directory: segments.slice(0, -1).join('/'),
        };
        expect(
          parseModelLink(buildResolveUrl(repository, filePath)),
        ).toMatchObject({ hub: { repository, filePath } });
      },
    ),
    PARAMETERS,
  );
});

test('plain HTTP is accepted for exactly the loopback and private IPv4 ranges', () => {
  const octetArbitrary = fc.nat(255);
  fc.assert(
    fc.property(
      fc.constantFrom(9, 10, 11, 126, 127, 172, 192, 203),
      fc.oneof(octetArbitrary, fc.constantFrom(15, 16, 31, 32, 168)),
      octetArbitrary,
      (first, second, last) => {
        const isPrivate =
          first === 10 ||
          first === 127 ||
          (first === 172 && second >= 16 && second <= 31) ||
          (first === 192 && second === 168);
        const url = `http://${first}.${second}.1.${last}/a.gguf`;
        expect(parseModelLink(url).status).toBe(
          isPrivate ? 'valid' : 'refused',
        );
      },
    ),
    PARAMETERS,
  );
});
