import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startPreview } from '../../../dev/host/startPreview';

/** Serves a production build on a free port, and returns the teardown function. */
export default async function startTestPreview() {
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'inferometer-'));
  const preview = await startPreview({
    port: 0,
    dataDirectory,
    isProduction: true,
  });
  // Test workers evaluate the configuration again, after this has run.
  process.env.PREVIEW_ORIGIN = preview.origin;

  return async () => {
    await preview.close();
    await rm(dataDirectory, { recursive: true, force: true });
  };
}
