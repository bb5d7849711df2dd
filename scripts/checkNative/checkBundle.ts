import assert from 'node:assert/strict';
import { BYTES_PER_STORAGE_MB } from '../../src/constants/units';
import { buildReleaseBundle, type BundlePlatform } from './buildReleaseBundle';

const TOOLING_PATH_PATTERN = /^(bench|dev|scripts|test)\//;

export async function checkBundle(
  platform: BundlePlatform,
  outputDirectory: string,
): Promise<string> {
  const { bytecodeSizeBytes, sourcePaths } = await buildReleaseBundle(
    platform,
    outputDirectory,
  );

  // Proves that the paths are in the form that TOOLING_PATH_PATTERN expects.
  assert.ok(sourcePaths.includes('App.tsx'), 'The source map omits App.tsx');
  const toolingPaths = sourcePaths.filter(sourcePath =>
    TOOLING_PATH_PATTERN.test(sourcePath),
  );
  assert.ok(
    toolingPaths.length === 0,
    `The release bundle contains tooling: ${toolingPaths.join(', ')}`,
  );

  const bytecodeSummary =
    bytecodeSizeBytes === null
      ? 'not compiled, because no hermesc exists for this host'
      : `${(bytecodeSizeBytes / BYTES_PER_STORAGE_MB).toFixed(2)} MB of bytecode`;
  return `${sourcePaths.length} modules, none from dev/ or test/; ${bytecodeSummary}`;
}
