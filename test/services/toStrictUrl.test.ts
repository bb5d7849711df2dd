import { toStrictUrl } from '../../src/services/fileSystem/toStrictUrl';

test('escapes forbidden characters in the path and the query', () => {
  expect(toStrictUrl('https://files.example/a[1].gguf?tag={x|y}')).toBe(
    'https://files.example/a%5B1%5D.gguf?tag=%7Bx%7Cy%7D',
  );
});

test('keeps the escapes and delimiters of a signed URL', () => {
  const url = 'https://files.example/a%20b.gguf?signature=x%2Fy+z~&key=a:b';
  expect(toStrictUrl(url)).toBe(url);
});

test('keeps the brackets of an IPv6 host', () => {
  const url = 'http://[fd00::1]:8000/model.gguf';
  expect(toStrictUrl(url)).toBe(url);
});
