import { getErrorMessage } from '../../src/utils/errors';

test('removes the credentials, query and fragment of a URL in an error message', () => {
  const error = new Error(
    'GET https://user:p@ss@models.example.com/a.gguf?token=secret#part failed',
  );
  expect(getErrorMessage(error)).toBe(
    'GET https://models.example.com/a.gguf failed',
  );
});

test('removes a query that contains an @ and follows the host directly', () => {
  expect(getErrorMessage('https://example.com?user=a@b&token=secret')).toBe(
    'https://example.com',
  );
});
