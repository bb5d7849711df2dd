import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildReleaseBundle } from './buildReleaseBundle';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkModuleSpecs } from './checkModuleSpecs';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';

/** Returns a summary, or throws the reason for the failure. */
type Check = (outputDirectory: string) => string | Promise<string>;

const CHECKS: Record<string, Check> = {
  Syntax: checkSyntax,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: checkModuleSpecs,
  'iOS bundle': async outputDirectory =>
    checkBundle(await buildReleaseBundle('ios', outputDirectory)),
  'Android bundle': async outputDirectory =>
    checkBundle(await buildReleaseBundle('android', outputDirectory)),
};

async function runChecks(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'check-native-'));
  // The checks run concurrently, because hermesc uses one core and takes most of the time.
  await Promise.all(
    Object.entries(CHECKS).map(async ([name, check]) => {
      try {
        console.log(`PASS ${name}: ${await check(outputDirectory)}`);
      } catch (error) {
        console.error(`FAIL ${name}: ${String(error)}`);
        process.exitCode = 1;
      }
    }),
  );
  await rm(outputDirectory, { recursive: true });
}

runChecks();
