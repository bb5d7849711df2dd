import { MAX_URL_LENGTH } from '../../../src/models/url/normalizeUrl';
import { parseModelLink } from '../../../src/models/url/parseModelLink';

const REPOSITORY_URL = 'https://hub.example/acme/birch-3b';
const REPOSITORY = {
  origin: 'https://hub.example',
  repoId: 'acme/birch-3b',
  revision: 'main',
  directory: '',
};

describe('repository links', () => {
  test.each([
    REPOSITORY_URL,
    'hub.example/acme/birch-3b',
    'HTTPS://HUB.Example/acme/birch-3b',
    `${REPOSITORY_URL}/`,
    `${REPOSITORY_URL}/?library=gguf#files`,
    `${REPOSITORY_URL}/tree/main`,
    ` \n"${REPOSITORY_URL}"\r\n`,
    `<${REPOSITORY_URL}>`,
    `“${REPOSITORY_URL}”`,
    'https://hub.example/acme/\nbirch-3b',
  ])('reads %j as the repository root', input => {
    expect(parseModelLink(input)).toMatchObject({
      hub: { repository: REPOSITORY, filePath: null },
    });
  });

  test.each([
    ['tree/v2/quants/small', 'v2', 'quants/small'],
    ['tree/release%2F1/my%20files', 'release/1', 'my files'],
    ['tree/refs/pr/7/quants', 'refs/pr/7', 'quants'],
  ])('reads the revision and directory of %s', (path, revision, directory) => {
    expect(parseModelLink(`${REPOSITORY_URL}/${path}`)).toMatchObject({
      hub: { repository: { revision, directory } },
      file: null,
    });
  });

  test('separates a quantization suffix from the repository name', () => {
    expect(parseModelLink('hub.example/acme/birch-3b:Q4_K_M')).toMatchObject({
      hub: { repository: REPOSITORY, quantizationTag: 'Q4_K_M' },
      file: null,
    });
  });

  test('reads a two-segment path as both a repository and a file', () => {
    expect(parseModelLink('https://files.example/models/birch')).toMatchObject({
      hub: { repository: { repoId: 'models/birch' } },
      file: { fileName: 'birch' },
    });
  });
});

describe('file links', () => {
  test('rewrites a blob page to its resolve URL', () => {
    expect(
      parseModelLink(`${REPOSITORY_URL}/blob/v2/q4/a%20b.gguf`),
    ).toMatchObject({
      hub: { repository: { directory: 'q4' }, filePath: 'q4/a b.gguf' },
      file: {
        url: `${REPOSITORY_URL}/resolve/v2/q4/a%20b.gguf`,
        repoId: 'acme/birch-3b',
      },
    });
  });

  test('keeps the query and drops the fragment', () => {
    expect(
      parseModelLink('https://files.example/a.gguf?signature=x%2F/#top'),
    ).toMatchObject({
      file: { url: 'https://files.example/a.gguf?signature=x%2F/' },
    });
  });

  test.each([
    ['my model.gguf', 'my model.gguf'],
    ['100%.gguf', '100%.gguf'],
    ['a+b.GGUF', 'a+b.GGUF'],
    ['%E6%A8%A1%E5%9E%8B.gguf', '模型.gguf'],
    ['caf%E9.gguf', 'caf%E9.gguf'],
    ['model.gguf/', 'model.gguf'],
    ['download', 'download'],
  ])('names the file of /%s as %s', (path, fileName) => {
    expect(parseModelLink(`https://files.example/${path}`)).toMatchObject({
      hub: null,
      file: { fileName },
    });
  });
});

describe('plain HTTP', () => {
  test.each([
    'localhost:8000',
    '127.0.0.1',
    '10.0.2.2:8000',
    '172.31.0.9',
    '192.168.1.20:8000',
    '[::1]:8000',
    '[fd00::5]',
    'laptop.local',
  ])('is the default for the local host %s', host => {
    expect(parseModelLink(`${host}/a.gguf`)).toMatchObject({
      file: { url: `http://${host}/a.gguf` },
    });
  });

  test.each([
    'files.example',
    '172.32.0.1',
    '203.0.113.7',
    '[2001:db8::1]',
    'laptop.local.example',
    '192.168.1.20.example',
    'localhost@files.example',
  ])('is refused for the public host %s', host => {
    expect(parseModelLink(`http://${host}/a.gguf`)).toMatchObject({
      message: expect.stringContaining('Use an https link'),
    });
  });
});

test.each([
  ['  ', 'Paste a link'],
  ['acme/birch-3b', 'host name'],
  ['/home/me/a.gguf', 'host name'],
  ['what is this', 'not a complete link'],
  ['https://hub.example/', 'only a server'],
  ['ftp://files.example/a.gguf', 'Only https and http'],
  ['file:///tmp/a.gguf', 'use Import'],
  ['https://files.example/a.SafeTensors?download=1', 'Format not supported'],
  [`${REPOSITORY_URL}/resolve/main/model.bin`, 'Format not supported'],
  [`${REPOSITORY_URL}\n${REPOSITORY_URL}`, 'one link at a time'],
])('refuses %j and names the cause', (input, expectedText) => {
  expect(parseModelLink(input)).toEqual({
    status: 'refused',
    message: expect.stringContaining(expectedText),
  });
});

test('refuses text past the length limit', () => {
  expect(
    parseModelLink(REPOSITORY_URL + 'a'.repeat(MAX_URL_LENGTH)),
  ).toMatchObject({ message: expect.stringContaining('8,192 characters') });
});

test.each([
  'https://files.example/birch.gguf.',
  'https://files.example/birch.gguf,',
  '\u202ahttps://files.example/birch.gguf\u202c',
  '\u200ehttps://files.example/bir\u200bch.gguf',
  '„https://files.example/birch.gguf“',
])('reads %j, copied from a message, as the plain link', input => {
  expect(parseModelLink(input)).toMatchObject({
    file: { url: 'https://files.example/birch.gguf' },
  });
});
