import { screen, within } from '@testing-library/react-native';
import { DEFAULT_PLAN_SETTINGS } from '../../../src/types/plan';
import {
  buildRepeats,
  buildScenario,
  FAILED_FIELDS,
  SKIPPED_FIELDS,
} from '../../benchmark/analysis/runScenario';
import { pressButton } from '../../support/renderApp';
import { openResults } from './openResults';

const TWO_TARGETS = [buildRepeats([51, 50, 52]), buildRepeats([20, 21, 19])];
const CPU_FIELDS = { usedGpu: false, cpuReason: 'The GPU is not supported.' };

describe('Results', () => {
  it('starts with the conclusion', async () => {
    await openResults(buildScenario(TWO_TARGETS));

    expect(
      screen.getByRole('heading', { name: 'Aster was fastest' }),
    ).toBeOnTheScreen();
  });

  it("shows the plan's name on the Timing card", async () => {
    await openResults(buildScenario(TWO_TARGETS));

    const card = within(screen.getByTestId('timing-card'));
    expect(card.getByText('Support reply')).toBeOnTheScreen();
  });

  it('reads a timing row as one sentence of medians', async () => {
    await openResults(buildScenario(TWO_TARGETS));

    expect(
      screen.getByRole('img', {
        name: 'Aster on the GPU: speed 51.2 tokens per second, load 820 milliseconds, first output 164 milliseconds, generation 5,000 milliseconds.',
      }),
    ).toBeOnTheScreen();
  });

  it('expands a row to its repeats', async () => {
    await openResults(buildScenario(TWO_TARGETS));

    await pressButton('Details of Aster');

    expect(screen.getAllByRole('group', { name: /^Repeat \d/ })).toHaveLength(
      3,
    );
  });

  it('expands a row to its range and spread', async () => {
    await openResults(buildScenario(TWO_TARGETS));

    await pressButton('Details of Aster');

    expect(
      screen.getByLabelText(/speed 51.2 .*from 50.2 to 52.2, spread 2.0%/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['one row', [[CPU_FIELDS], [{}]]],
    ['every row', [[CPU_FIELDS], [CPU_FIELDS]]],
  ])('says once why %s ran on the CPU', async (_description, rows) => {
    await openResults(buildScenario(rows));

    expect(screen.getAllByText(CPU_FIELDS.cpuReason)).toHaveLength(1);
  });

  it('marks a row whose repeats ran on both backends', async () => {
    await openResults(buildScenario([[{}, {}, { usedGpu: false }]]));

    expect(screen.getByText(/1 repeat ran on the CPU/)).toBeOnTheScreen();
  });

  it('does not claim more repeats than the figures of a row cover', async () => {
    await openResults(
      buildScenario([
        [{}, {}, {}],
        [{}, FAILED_FIELDS, FAILED_FIELDS],
      ]),
    );

    expect(screen.getByText('Median of 1 to 3')).toBeOnTheScreen();
  });

  it.each([
    ['Best', [40, 40, 40]],
    ['Ahead', [18, 21, 25]],
  ])('marks the leader of a sweep as %s at rates %j', async (badge, rates) => {
    await openResults(
      buildScenario([buildRepeats([20, 20, 20]), buildRepeats(rates)], {
        plan: { sweep: { parameter: 'threadCount', values: [2, 4] } },
      }),
    );

    expect(screen.getByText(/^(Best|Ahead)$/)).toHaveTextContent(badge);
  });

  it("shows a sweep's best settings below the timing, memory and thermal cards", async () => {
    await openResults(
      buildScenario([buildRepeats([20, 20]), buildRepeats([40, 40])], {
        plan: { sweep: { parameter: 'threadCount', values: [2, 4] } },
      }),
    );

    const titles = ['Timing', 'Memory peak', 'Thermal', 'Best settings'];
    const headings = screen.getAllByRole('heading', {
      name: new RegExp(`^(${titles.join('|')})$`),
    });
    expect(headings.map(heading => heading.props.children)).toEqual(titles);
  });

  it('does not say that a row with empty output meets the requirements', async () => {
    const requirements = {
      ...DEFAULT_PLAN_SETTINGS.requirements,
      minTokensPerSec: 1,
    };

    await openResults(
      buildScenario([[{ outputText: '' }]], { plan: { requirements } }),
    );

    expect(screen.queryByText('Meets all')).toBeNull();
  });

  it('shows the peak memory of each row', async () => {
    await openResults(buildScenario([[{ peakMemoryMB: 2610 }]]));

    expect(
      screen.getByLabelText('Aster: peak memory 2,610 megabytes.'),
    ).toBeOnTheScreen();
  });

  it('shows the thermal start and end of each row', async () => {
    await openResults(buildScenario([[{ thermalEnd: 'fair' }]]));

    expect(
      screen.getByLabelText(/nominal at the start and fair at the end/),
    ).toBeOnTheScreen();
  });

  it('reads the chart as one sentence', async () => {
    const point = { runTimeMs: 9000, tokensPerSec: 40, memoryMB: 1090 };

    await openResults(
      buildScenario([[{ timeSeries: [{ ...point, thermalState: 'fair' }] }]]),
    );

    expect(
      await screen.findByRole('img', {
        name: 'Chart of 9 s: highest speed 40.0 tokens per second, highest memory 1,090 megabytes, hottest thermal state fair.',
      }),
    ).toBeOnTheScreen();
  });

  it('shows a missed requirement with both figures', async () => {
    const requirements = {
      ...DEFAULT_PLAN_SETTINGS.requirements,
      minTokensPerSec: 30,
    };

    await openResults(buildScenario(TWO_TARGETS, { plan: { requirements } }));

    expect(
      screen.getByText('Decode speed 20.0 tok/s, needs at least 30.0 tok/s'),
    ).toBeOnTheScreen();
  });

  it('keeps a failed target as a row with its reason', async () => {
    await openResults(buildScenario([[FAILED_FIELDS], [{}]]));

    expect(screen.getByText(FAILED_FIELDS.error!)).toBeOnTheScreen();
  });

  it('shows no memory card when every target failed', async () => {
    await openResults(buildScenario([[FAILED_FIELDS]]));

    expect(screen.queryByText('Memory peak')).toBeNull();
  });

  it('marks the unmeasured row of a cancelled run as skipped', async () => {
    await openResults(
      buildScenario([[{}], [SKIPPED_FIELDS]], { run: { status: 'cancelled' } }),
    );

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('mentions low-power mode without expanding Conditions', async () => {
    const scenario = buildScenario([[{}]]);
    const { environment } = scenario.run;
    environment.powerEnd = { ...environment.powerStart, isLowPowerMode: true };

    await openResults(scenario);

    expect(screen.getByText('Low-power mode was on')).toBeOnTheScreen();
  });
});
