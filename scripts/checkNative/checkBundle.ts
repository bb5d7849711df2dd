import assert from 'node:assert/strict';
import { BYTES_PER_STORAGE_MB } from '../../src/constants/units';
import type { ReleaseBundle } from './buildReleaseBundle';

const MAX_BYTECODE_MB = 5.5;

const TOOLING_PATH_PATTERN = /^(bench|dev|scripts|test)\//;

function checkSources(sourcePaths: string[]): string {
  // Proves that the paths are in the form that TOOLING_PATH_PATTERN expects.
  assert.ok(sourcePaths.includes('App.tsx'), 'The source map omits App.tsx');
  const toolingPaths = sourcePaths.filter(sourcePath =>
    TOOLING_PATH_PATTERN.test(sourcePath),
  );
  assert.ok(
    toolingPaths.length === 0,
    `The release bundle contains tooling: ${toolingPaths.join(', ')}`,
  );
  return `${sourcePaths.length} modules, none of them tooling`;
}

function checkBytecodeSize(sizeBytes: number | null): string {
  if (sizeBytes === null) {
    return 'not compiled, because no hermesc exists for this host';
  }
  const sizeMB = sizeBytes / BYTES_PER_STORAGE_MB;
  const summary = `${sizeMB.toFixed(2)} MB of bytecode`;
  assert.ok(
    sizeMB <= MAX_BYTECODE_MB,
    `${summary} exceeds the limit of ${MAX_BYTECODE_MB} MB`,
  );
  return summary;
}

export function checkBundle(bundle: ReleaseBundle): string {
  return `${checkSources(bundle.sourcePaths)}; ${checkBytecodeSize(bundle.bytecodeSizeBytes)}`;
}
