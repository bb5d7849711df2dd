import { fireEvent, screen } from '@testing-library/react-native';
import { buildScenario } from '../../benchmark/analysis/runScenario';
import { pressButton } from '../../support/renderApp';
import { openResults } from './openResults';

const LONG_TEXT = `${Array.from({ length: 900 }, (_, index) => index).join(' ')} End`;

function openOutputs(...rowTexts: string[][]) {
  return openResults(
    buildScenario(
      rowTexts.map(texts => texts.map(outputText => ({ outputText }))),
    ),
  );
}

describe('the outputs on Results', () => {
  it('say when every repeat is identical', async () => {
    await openOutputs(['Hello', 'Hello', 'Hello']);

    expect(screen.getByText('Same in 3 repeats')).toBeOnTheScreen();
  });

  it('say where a repeat first differs', async () => {
    await openOutputs(['Hello', 'Help']);

    expect(
      screen.getByText('Repeat 2 differs from character 4'),
    ).toBeOnTheScreen();
  });

  it('show the chosen repeat when the repeats differ', async () => {
    await openOutputs(['Hello', 'Help']);

    await pressButton('Output of Aster: Repeat 1');
    fireEvent.press(await screen.findByLabelText(/^Repeat 2/));

    expect(await screen.findByText('Help')).toBeOnTheScreen();
  });

  it('show the token count and stop reason', async () => {
    await openOutputs(['Hello']);

    expect(
      screen.getByText('256 tokens · Reached the token limit'),
    ).toBeOnTheScreen();
  });

  it('collapse', async () => {
    await openOutputs(['Hello']);

    await pressButton(/^Output · Aster/);

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('show the end of a long text on request', async () => {
    await openOutputs([LONG_TEXT]);
    expect(screen.queryByText(/End$/)).toBeNull();

    await pressButton(/^Show all/);

    expect(screen.getByText(/End$/)).toBeOnTheScreen();
  });

  it('show only the text around a late difference', async () => {
    await openOutputs([LONG_TEXT, LONG_TEXT.replace('End', 'Stop')]);

    expect(screen.getByText(/^….{1,80} End$/)).toBeOnTheScreen();
  });

  it('copy the whole text, not the preview', async () => {
    const services = await openOutputs([LONG_TEXT]);

    await pressButton('Copy output of Aster');

    expect(services.clipboard.text).toBe(LONG_TEXT);
  });

  it('mark an empty output', async () => {
    await openOutputs(['']);

    expect(
      screen.getByRole('button', { name: 'Output · Aster, Empty output' }),
    ).toBeOnTheScreen();
  });

  it('compare any two side by side', async () => {
    await openOutputs(['Hello'], ['Goodbye'], ['Help']);

    await pressButton('Side by side');
    await pressButton('Output on the right: Birch');
    fireEvent.press(await screen.findByLabelText('Cedar'));

    expect(
      await screen.findByText('They differ from character 4.'),
    ).toBeOnTheScreen();
  });
});
