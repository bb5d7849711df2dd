import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { ENDLESS_TARGET, startPlanFromHome } from '../support/runScreens';

async function findTimingCard() {
  return within(await screen.findByTestId('timing-card'));
}

function getMeasuredRowPattern(targetName: string): RegExp {
  return new RegExp(
    `^${targetName} on the GPU: speed \\d.*, load \\d.*, first output \\d.*, generation \\d`,
  );
}

it("check 4: a free user's first run shows two measured rows and the plan name", async () => {
  await startPlanFromHome({
    targets: [{}, {}],
    plan: { name: 'Support reply', repeats: 1 },
  });
  const timingCard = await findTimingCard();
  expect(timingCard.getByText('Support reply')).toBeOnTheScreen();
  for (const targetName of ['A', 'B']) {
    expect(
      timingCard.getByLabelText(getMeasuredRowPattern(targetName)),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(new RegExp(`^${targetName}: peak memory 600`)),
    ).toBeOnTheScreen();
  }
});

it('check 7: a cancelled run is shown as cancelled and a free user can run again', async () => {
  const { engine } = await startPlanFromHome({
    targets: [ENDLESS_TARGET],
    plan: { maxTokens: 4096 },
  });
  await waitFor(() => expect(engine.deliveredTokenCount).toBeGreaterThan(2));
  await pressButton('Cancel');
  await screen.findByText('Run cancelled');

  engine.scriptModel('', { endOfTextTokenCount: 4 });
  await pressButton('Run again');
  expect(
    await screen.findByLabelText(getMeasuredRowPattern('A')),
  ).toBeOnTheScreen();
});

it('check 9: two runs at temperature 0 give identical output', async () => {
  const { engine, clipboard } = await startPlanFromHome({
    plan: { temperature: 0 },
    isPremium: true,
  });
  await pressButton('Copy output of A');
  const firstOutput = clipboard.text;
  const generationCount = engine.generateCalls.length;
  clipboard.text = '';

  await pressButton('Run again');
  await waitFor(() =>
    expect(engine.generateCalls.length).toBeGreaterThan(generationCount),
  );
  await pressButton('Copy output of A');
  expect(firstOutput).toMatch(/\w/);
  expect(clipboard.text).toBe(firstOutput);
});

it('check 10: a model too large for RAM fails with an error and the small one completes', async () => {
  await startPlanFromHome({ targets: [{ model: { sizeBytes: 12e9 } }, {}] });
  const timingCard = await findTimingCard();
  expect(timingCard.getByText('Failed')).toBeOnTheScreen();
  expect(
    timingCard.getByText(/^Not enough memory: it needs about/),
  ).toBeOnTheScreen();
  expect(
    timingCard.getByLabelText(getMeasuredRowPattern('B')),
  ).toBeOnTheScreen();
});

it('shows the CPU and the reason when the engine silently avoids the GPU', async () => {
  await startPlanFromHome({
    targets: [{ script: { silentCpuReason: 'This GPU is not supported.' } }],
  });
  const timingCard = await findTimingCard();
  expect(timingCard.getByText('CPU')).toBeOnTheScreen();
  expect(timingCard.getByText('This GPU is not supported.')).toBeOnTheScreen();
});
