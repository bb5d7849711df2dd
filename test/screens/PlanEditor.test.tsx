import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createRepositories } from '../../src/storage/createRepositories';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildModel, buildPlan, buildRunDetail } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedRecords } from '../support/seedRecords';

const model = buildModel();
const plan = buildPlan({ targetIds: [model.id] });

async function openEditor(buttonName: string | RegExp) {
  const services = createFakeServices();
  await seedRecords(services, {
    models: [model],
    plans: [plan],
    runs: [buildRunDetail({ plan, models: [model] })],
  });
  await renderApp(services);
  await pressButton(buttonName);
  await screen.findByLabelText('Name');
  return {
    services,
    repositories: createRepositories(services.storage, () => {}),
  };
}

const openNewPlan = () => openEditor('New plan');
const openSavedPlan = () => openEditor(/^Support reply, 1 target/);
const waitForHome = () => screen.findByRole('button', { name: 'New plan' });

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('a new plan is saved with the default generation settings', async () => {
  const { repositories } = await openNewPlan();
  typeText('Name', 'Greeting');
  typeText('Prompt', 'Say hello.');
  fireEvent.press(screen.getByRole('checkbox', { name: /^Aster 1B/ }));

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Run Greeting' });
  expect((await repositories.plans.listItems())[1]).toMatchObject({
    prompt: 'Say hello.',
    targetIds: [model.id],
    maxTokens: 256,
    temperature: 0,
    seed: 42,
    repeats: 3,
  });
});

test('saving an empty form names every missing field', async () => {
  await openNewPlan();
  await pressButton('Save');
  expect(
    screen.getByText('Correct these first: Name, Prompt, Targets'),
  ).toBeVisible();
});

test('a single invalid field is named in the singular', async () => {
  await openSavedPlan();
  typeText('Name', '');
  await pressButton('Save');
  expect(screen.getByText('Correct this first: Name')).toBeVisible();
});

test('an over-long pasted prompt gets a message at once and is not cut', async () => {
  await openNewPlan();
  typeText('Prompt', 'p'.repeat(8001));
  expect(
    screen.getByText('Remove 1 character. The limit is 8,000.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('p'.repeat(8001));
});

test('a double tap on Save creates one plan', async () => {
  const { repositories } = await openSavedPlan();
  await pressButton('Plan options');
  await pressButton(/^Duplicate/);
  await screen.findByDisplayValue('Support reply copy');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForHome();
  expect(
    (await repositories.plans.listItems()).map(({ name }) => name),
  ).toEqual(['Support reply', 'Support reply copy']);
});

test('a failed save is shown and keeps the typed text', async () => {
  const { services } = await openSavedPlan();
  services.storage.setMany = () => Promise.reject(new Error('disk full'));
  typeText('Name', 'Renamed');

  await pressButton('Save');

  await screen.findByText("Couldn't save the plan");
  await pressButton('OK');
  expect(await screen.findByDisplayValue('Renamed')).toBeVisible();
});

test('Back with unsaved changes asks, and Discard leaves the plan as it was', async () => {
  const { repositories } = await openSavedPlan();
  typeText('Name', 'Renamed');

  await pressButton('Back');
  await pressButton('Discard');

  await waitForHome();
  expect(await repositories.plans.listItems()).toEqual([plan]);
});

test('a starter prompt replaces typed text only after confirmation', async () => {
  await openSavedPlan();
  await pressButton('Use a starter prompt');
  await pressButton(/^Sustained generation/);
  await screen.findByText('Replace your prompt?');
  expect(
    screen.getByDisplayValue(plan.prompt, { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await pressButton('Replace');

  expect(await screen.findByDisplayValue(/growing vegetables/)).toBeVisible();
});

test('a sweep shows its measurement count before Run', async () => {
  await openSavedPlan();
  await pressButton('Vary a setting, None');
  fireEvent.press(await screen.findByRole('radio', { name: /^Threads/ }));
  expect(await screen.findByText(/^3 measurements, estimated/)).toBeVisible();
});

test('output that exceeds the context gets a warning', async () => {
  await openSavedPlan();
  typeText('Max output tokens', '4096');
  expect(screen.getByText(/exceed the context of Aster 1B/)).toBeVisible();
});

test.each([
  ['Delete plan, keep runs', 1],
  ['Delete plan and runs', 0],
])(
  '"%s" removes the plan and leaves %d runs',
  async (choice, expectedRunCount) => {
    const { repositories } = await openSavedPlan();
    await pressButton('Plan options');
    await pressButton('Delete');
    await pressButton(choice);

    await waitForHome();
    expect(await repositories.plans.listItems()).toEqual([]);
    expect((await repositories.runs.getOverview()).runCount).toBe(
      expectedRunCount,
    );
  },
);

test('the invalid fields are announced last after a refused save', async () => {
  await openNewPlan();

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Correct these first: Name, Prompt, Targets',
  );
});

describe('with 12 models', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    const newerModels = Array.from({ length: 11 }, (_, index) =>
      buildModel({ displayName: `Model ${index}` }),
    );
    await seedRecords(services, {
      models: [model, ...newerModels],
      plans: [plan],
    });
    await renderApp(services);
    await pressButton(/^Support reply, 1 target/);
  });

  test("the plan's oldest target stays listed after it is deselected", async () => {
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Aster 1B/ }));
    expect(
      screen.getByRole('checkbox', { name: /^Aster 1B/ }),
    ).not.toBeChecked();
  });

  test('Show all lists the remaining models', async () => {
    await pressButton('Show all, 3 more models');
    expect(screen.getAllByRole('checkbox')).toHaveLength(12);
  });
});

test('deleting a plan with its runs does not return to their Results', async () => {
  const services = createFakeServices();
  await seedRecords(services, {
    models: [model],
    plans: [plan],
    runs: [buildRunDetail({ plan, models: [model] })],
  });
  await renderApp(services);
  await pressButton(/^Aster 1B ran at/);
  await pressButton('More actions');
  await pressButton('Edit plan');

  await pressButton('Plan options');
  await pressButton('Delete');
  await pressButton('Delete plan and runs');

  expect(await waitForHome()).toBeOnTheScreen();
});
