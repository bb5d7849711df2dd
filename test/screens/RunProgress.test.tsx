import {
  act,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { pressButton } from '../support/renderApp';
import { ENDLESS_TARGET, startPlanFromHome } from '../support/runScreens';

const STREAMING_TEXT = /\w+ \w+▍/;
const ENDLESS_RUN = { targets: [ENDLESS_TARGET], plan: { maxTokens: 4096 } };

describe('Run progress', () => {
  it('shows the stage, the position, the thermal state and the streaming text', async () => {
    await startPlanFromHome({ ...ENDLESS_RUN, targets: [{}, ENDLESS_TARGET] });
    await screen.findByText('Measurement 2 of 2');
    await screen.findByText(STREAMING_TEXT);
    expect(screen.getByText('Generating')).toBeOnTheScreen();
    expect(screen.getByText('Repeat 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Nominal')).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
    await pressButton('Cancel');
    await screen.findByText('Run cancelled');
  });

  it('announces stage changes and no tokens', async () => {
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();
    await startPlanFromHome(ENDLESS_RUN);
    await screen.findByText(STREAMING_TEXT);
    expect(announce.mock.calls.flat()).toEqual([
      'Starting',
      'Loading: A, repeat 1',
      'Generating: A, repeat 1',
    ]);
    await pressButton('Cancel');
    await screen.findByText('Run cancelled');
  });

  it('ends a cooldown on Skip', async () => {
    await startPlanFromHome({ plan: { repeats: 2, fixedCooldownMs: 600_000 } });
    await screen.findByText('Cooling down');
    await pressButton('Skip');
    expect(await screen.findByText('Median of 2')).toBeOnTheScreen();
  });

  it('says why a measurement is repeated after the background', async () => {
    const { lifecycle } = await startPlanFromHome(ENDLESS_RUN);
    await screen.findByText('Generating');
    act(() => lifecycle.setForeground(false));
    await screen.findByText('Paused');
    act(() => lifecycle.setForeground(true));
    expect(
      await screen.findByText(
        /Measuring again, because the app was in the background/,
      ),
    ).toBeOnTheScreen();
    await pressButton('Cancel');
    await screen.findByText('Run cancelled');
  });

  it('shows the elapsed time of a load that never settles, and lets the user leave after Cancel', async () => {
    const { engine } = await startPlanFromHome({
      targets: [{ script: { isLoadBlocked: true } }],
    });
    await screen.findByText('s elapsed');
    await screen.findByText(/^[1-9]\d*$/);
    await pressButton('Cancel');
    await screen.findByText('Cancelling');
    await pressButton('Leave this screen');
    await screen.findByText(/is still active/);
    engine.releaseLoad();
    await waitForElementToBeRemoved(() =>
      screen.queryByText(/is still active/),
    );
  });

  it('closes the question when the run ends behind it', async () => {
    const { engine } = await startPlanFromHome({
      targets: [{ script: { isLoadBlocked: true } }],
    });
    await screen.findByText(/^[1-9]\d*$/);
    await pressButton('Back');
    await screen.findByText('Cancel this run?');
    engine.releaseLoad();
    await screen.findByText('Run again', { includeHiddenElements: true });
    await waitFor(() =>
      expect(screen.queryByText('Cancel this run?')).toBeNull(),
    );
  });

  it('asks before Back cancels the run', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { engine } = await startPlanFromHome(ENDLESS_RUN);
    const pressBack = addListener.mock.calls.at(-1)?.[1];
    await screen.findByText('Generating');
    act(() => {
      pressBack?.({ type: 'hardwareBackPress', timeStamp: 0 });
    });
    await screen.findByText('Cancel this run?');
    expect(engine.calls).not.toContain('cancel');
    await pressButton('Cancel run');
    expect(await screen.findByText('Run cancelled')).toBeOnTheScreen();
  });
});
