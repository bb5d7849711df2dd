import { METRICS } from '../../benchmark/metrics/metricDefinitions';
import {
  MIN_GAP_RATIO,
  SIGNIFICANCE_LEVEL,
} from '../../benchmark/statistics/compareSamples';
import { formatNumber } from '../../utils/formatQuantity';

export interface MethodologySection {
  title: string;
  entries: { term: string; definition: string }[];
}

export const FIGURES_SECTION: MethodologySection = {
  title: 'The figures',
  entries: [
    {
      term: METRICS.loadMs.label,
      definition:
        'From the load call until the model is ready. Later loads can be quicker than the first, because the system caches the file.',
    },
    {
      term: METRICS.firstTokenMs.label,
      definition:
        'From sending the prompt to the first token. Most of it is the time the model takes to read the prompt.',
    },
    {
      term: METRICS.generationMs.label,
      definition: 'From the first token to the last.',
    },
    {
      term: METRICS.tokensPerSec.label,
      definition:
        'Output tokens divided by generation time. It needs at least two tokens.',
    },
    {
      term: METRICS.decodeTokensPerSec.label,
      definition:
        'Speed without the first token, which arrives before generation time starts. Targets are ranked on this, so that a short reply gets no advantage.',
    },
    {
      term: METRICS.promptTokensPerSec.label,
      definition: 'Prompt tokens divided by the time to first output.',
    },
    {
      term: METRICS.replyMs.label,
      definition:
        'First output plus generation: how long someone waits for the whole reply.',
    },
    {
      term: METRICS.peakMemoryMB.label,
      definition:
        "The highest reading of the whole app's memory, sampled every 250 ms from before the load until the unload.",
    },
    {
      term: 'Thermal state',
      definition:
        "The system's own rating, from Nominal to Critical, at the start and end of each measurement.",
    },
  ],
};

export const PROCEDURE_SECTION: MethodologySection = {
  title: 'A fair run',
  entries: [
    {
      term: 'A fresh start every time',
      definition:
        'Each repeat loads the model, generates and unloads it. One model is loaded at a time, and no prompt is cached.',
    },
    {
      term: 'Rotating order',
      definition:
        'Targets take turns going first (ABC, BCA, CAB), so that heat does not always count against the same one.',
    },
    {
      term: 'Cooldown',
      definition:
        'If the device has warmed up since the run began, the next measurement waits up to a minute. At Critical, the rest are skipped.',
    },
    {
      term: 'No interruptions',
      definition:
        'Downloads pause during a run. If you leave the app during a measurement, it is discarded and repeated.',
    },
    {
      term: 'Checked against the engine',
      definition:
        "Token times are compared with the engine's own clock. If the app was late to see the first or last token, the measurement is repeated or its timing is corrected. One that can't be trusted is marked failed.",
    },
    {
      term: 'GPU or CPU',
      definition:
        'A result shows what the engine really used. If the GPU fails, the measurement is tried once on the CPU, and only that attempt is timed.',
    },
  ],
};

export const CONCLUSION_SECTION: MethodologySection = {
  title: 'Is the difference real?',
  entries: [
    {
      term: 'Medians',
      definition:
        'With several repeats, each figure is the median. The whisker on a bar spans the lowest and highest repeat.',
    },
    {
      term: 'Fastest, or too close to call',
      definition: `A target is called fastest only if it leads the next by more than ${formatNumber((MIN_GAP_RATIO - 1) * 100)}% and Welch's t-test gives p < ${SIGNIFICANCE_LEVEL}. One repeat cannot be tested. Compare uses the same test.`,
    },
    {
      term: 'When no winner is named',
      definition:
        'A gap that unequal heat or very different reply lengths could explain does not count. A target whose output is empty, repeats itself or ends while thinking is never recommended.',
    },
  ],
};

export const LIMITS_SECTION: MethodologySection = {
  title: 'Limits',
  entries: [
    {
      term: 'One device, one moment',
      definition:
        'Charging, low-power mode, a case and other apps all change the result. Compare runs made under the same conditions.',
    },
    {
      term: 'Speed is not quality',
      definition:
        'Models split text into tokens differently, and a fast reply can be a wrong one. Read the output too.',
    },
    {
      term: 'Memory across backends',
      definition:
        'The system counts GPU memory differently, so compare memory only between results on the same backend.',
    },
  ],
};
