import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../support/renderApp';

test('check 1: a fresh install shows the device name, "Add a model to start" and no plans', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText('Test phone')).toBeVisible();
  expect(screen.getByText('Add a model to start')).toBeVisible();
  expect(screen.queryByText('Plans')).toBeNull();
});
