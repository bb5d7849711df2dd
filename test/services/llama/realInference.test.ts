import { createHostLlama } from '../../../dev/inference/createHostLlama';
import { generateModel } from '../../../dev/models/generateModel';
import type { ModelOptions } from '../../../dev/models/modelOptions';
import { MULTI_BYTE_TEXT, READABLE_TEXT } from '../../../dev/models/scripts';
import { createLlamaServices } from '../../../src/services/llama/createLlamaServices';
import type { GenerateOptions } from '../../../src/types/services/engine';
import { GENERATE_OPTIONS } from '../../fakes/scriptedLlama';

const PROMPT = 'Describe the speed of this device.';
/** llama.cpp's threads busy-wait for each other, which is very slow on a loaded machine. */
const SINGLE_THREAD = { threadCount: 1 };

const host = createHostLlama();
const { engine, inspector } = createLlamaServices(host.library, {
  osName: process.platform,
  sampleResources: host.sampleResources,
});

afterEach(() => engine.unload());
afterAll(() => host.close());

async function loadModel(
  model: Partial<ModelOptions> = {},
  contextLength = 512,
) {
  await engine.unload();
  return engine.load(
    await generateModel(model),
    contextLength,
    0,
    SINGLE_THREAD,
  );
}

async function generateText(
  options: Partial<GenerateOptions> = {},
  prompt = PROMPT,
) {
  const chunks: string[] = [];
  const report = await engine.generate(
    prompt,
    { ...GENERATE_OPTIONS, ...options },
    chunk => chunks.push(chunk),
  );
  return { ...report, chunks };
}

async function generateRandomText(options: Partial<GenerateOptions>) {
  await loadModel({ text: 'random' });
  return (await generateText(options)).text;
}

describe('token counts', () => {
  it('counts a 16-token output as 16', async () => {
    await loadModel();
    const report = await generateText();
    expect(report).toMatchObject({ outputTokens: 16, stopReason: 'maxTokens' });
    expect(report.chunks).toHaveLength(16);
  });

  it('counts 16 tokens of multi-byte text as 16, although they arrive in 8 callbacks', async () => {
    await loadModel({ text: 'multiByte' });
    const report = await generateText();
    expect(report).toMatchObject({
      outputTokens: 16,
      text: ` ${MULTI_BYTE_TEXT}`,
    });
    expect(report.chunks).toHaveLength(8);
  });

  it('does not count the end-of-text token', async () => {
    await loadModel({ stopsAtEnd: true });
    const report = await generateText({ maxTokens: 256 });
    expect(report).toMatchObject({
      text: ` ${READABLE_TEXT}`,
      outputTokens: report.chunks.length,
      stopReason: 'endOfText',
    });
  });

  it('counts the tokens that fit when the context fills', async () => {
    await loadModel({}, 256);
    const report = await generateText({ maxTokens: 1000 });
    expect(report.stopReason).toBe('contextFull');
    expect(report.promptTokens + report.outputTokens).toBe(256);
  });

  it.each([true, false])(
    'predicts the prompt’s token count when hasChatTemplate is %s',
    async hasChatTemplate => {
      await loadModel({ hasChatTemplate });
      const count = await engine.countPromptTokens(PROMPT, GENERATE_OPTIONS);
      expect((await generateText()).promptTokens).toBe(count);
    },
  );
});

describe('repeats', () => {
  it('evaluates the second repeat’s prompt in full', async () => {
    await loadModel();
    await generateText();
    await loadModel();
    const { promptTokens } = await generateText();
    expect(promptTokens).toBeGreaterThan(10);
    expect(host.generations.at(-1)?.timings.prompt_n).toBe(promptTokens);
  });

  it.each([0, 0.8])(
    'gives identical text at temperature %d with one seed',
    async temperature => {
      const firstText = await generateRandomText({ temperature });
      expect(firstText).not.toBe('');
      expect(await generateRandomText({ temperature })).toBe(firstText);
    },
  );

  it('gives different text at temperature 0.8 with another seed', async () => {
    const firstText = await generateRandomText({ temperature: 0.8, seed: 1 });
    expect(await generateRandomText({ temperature: 0.8, seed: 2 })).not.toBe(
      firstText,
    );
  });
});

describe('failures', () => {
  it('finishes the next model after a failed load', async () => {
    await expect(loadModel({ defect: 'missingTensor' })).rejects.toMatchObject({
      kind: 'invalidFile',
      message: expect.stringContaining('missing tensor'),
    });
    await loadModel();
    expect((await generateText()).outputTokens).toBe(16);
  });

  it('rejects a prompt that exceeds the context', async () => {
    await loadModel({}, 256);
    await expect(generateText({}, PROMPT.repeat(50))).rejects.toMatchObject({
      kind: 'promptTooLong',
    });
  });

  it('delivers no token after a cancel at token 3, and finishes the next model', async () => {
    await loadModel();
    let callbackCount = 0;
    const options = { ...GENERATE_OPTIONS, maxTokens: 400 };
    await engine.generate(PROMPT, options, () => {
      if (++callbackCount === 3) {
        engine.cancel();
      }
    });
    await loadModel();
    expect((await generateText()).outputTokens).toBe(16);
    expect(callbackCount).toBe(3);
  });

  it.each<[Partial<ModelOptions>, string]>([
    [{ defect: 'truncatedHeader' }, 'failed to read key-value pairs'],
    [{ defect: 'truncatedData' }, 'not within the file bounds'],
    [{ architecture: 'nonexistent' }, 'unknown model architecture'],
  ])(
    'validation refuses %j with the engine’s reason',
    async (model, reason) => {
      await expect(
        inspector.validateModel(await generateModel(model)),
      ).rejects.toMatchObject({
        kind: 'invalidFile',
        message: expect.stringContaining(reason),
      });
    },
  );
});

it('reports the settings that the engine applied', async () => {
  const options = { ...SINGLE_THREAD, kvCacheType: 'q8_0' } as const;
  const report = await engine.load(await generateModel(), 300, 0, options);
  expect(report.effectiveSettings).toEqual({
    contextLength: 512,
    gpuLayers: 0,
    threadCount: 1,
    kvCacheType: 'q8_0',
    flashAttention: 'on',
  });
});

it('writes no native log line for each token', async () => {
  await loadModel();
  let logText = '';
  const subscription = host.library.addNativeLogListener(
    (_level, text) => (logText += text),
  );
  await generateText({ maxTokens: 256 });
  subscription.remove();
  expect(logText.split('\n').length).toBeLessThan(32);
});

it('measures memory in one process before and after a load', async () => {
  const baseline = await engine.sample();
  await loadModel({ size: 'small' });
  const growthBytes =
    (await engine.sample()).residentBytes - baseline.residentBytes;
  expect(growthBytes).toBeGreaterThan(25e6);
  expect(growthBytes).toBeLessThan(100e6);
});
