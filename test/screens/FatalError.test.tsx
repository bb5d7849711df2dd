import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { ServicesContext } from '../../src/hooks/useServices';
import { ErrorBoundary } from '../../src/screens/FatalError/ErrorBoundary';
import { FORMAT_VERSION_KEY } from '../../src/storage/keys';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton } from '../support/renderApp';

function FailingScreen(): never {
  throw new Error(
    'Cannot render https://models.example.com/a.gguf?token=secret',
  );
}

test('Try again launches the app after a failed storage read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));
  render(<App services={services} />);

  await pressButton('Try again');

  expect(await screen.findByText('Add a model to start')).toBeVisible();
});

test('data in a newer format asks for an update and is not changed', async () => {
  const services = createFakeServices();
  services.storage.entries.set(FORMAT_VERSION_KEY, '2');
  render(<App services={services} />);

  await screen.findByText('Update to continue');

  expect([...services.storage.entries]).toEqual([[FORMAT_VERSION_KEY, '2']]);
});

test('a render error offers a report without URL queries', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const services = createFakeServices();
  render(
    <ServicesContext value={services}>
      <ErrorBoundary>
        <FailingScreen />
      </ErrorBoundary>
    </ServicesContext>,
  );

  await pressButton('Copy report');

  expect(services.clipboard.text).toContain(
    'Cannot render https://models.example.com/a.gguf',
  );
  expect(services.clipboard.text).not.toContain('secret');
  consoleError.mockRestore();
});
