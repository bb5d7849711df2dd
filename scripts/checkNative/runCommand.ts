import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves the command's stdout, and rejects with its stderr when it fails. */
export async function runCommand(
  file: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native/cli.js',
  );
  return runCommand(process.execPath, [cliPath, ...args]);
}
