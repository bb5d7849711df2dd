import { countParameters } from '../../../src/models/gguf/countParameters';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';
import { buildGgufBytes } from '../../support/ggufBytes';

function countFileParameters(bytes: Buffer) {
  const files = createMemoryFileSystem();
  files.writeFile('/model.gguf', bytes);
  return countParameters(files, '/model.gguf', bytes.length);
}

it('counts past 32 bits', async () => {
  const bytes = buildGgufBytes({ tensorShapes: [[4096, 14336, 128], [4096]] });

  expect(await countFileParameters(bytes)).toBe(4096 * 14336 * 128 + 4096);
});

it('skips a vocabulary that spans several read windows', async () => {
  const bytes = buildGgufBytes({ tokenCount: 80_000, tensorShapes: [[8, 4]] });

  expect(await countFileParameters(bytes)).toBe(32);
});

it.each([30, 100, 230])(
  'resolves null for a header cut at byte %i',
  async length => {
    expect(
      await countFileParameters(buildGgufBytes().subarray(0, length)),
    ).toBeNull();
  },
);
