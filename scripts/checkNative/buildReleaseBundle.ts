import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY, runCommand, runReactNativeCli } from './runCommand';

export const BUNDLE_PLATFORMS = ['ios', 'android'] as const;
export type BundlePlatform = (typeof BUNDLE_PLATFORMS)[number];

export interface ReleaseBundle {
  /** Null on a host for which React Native ships no `hermesc`, such as Linux on Arm. */
  bytecodeSizeBytes: number | null;
  /** The bundled modules, relative to the project, with forward slashes. */
  sourcePaths: string[];
}

const HERMESC_PATHS_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

async function compileBytecode(bundlePath: string): Promise<number | null> {
  const hermescPath =
    HERMESC_PATHS_BY_HOST[`${process.platform}-${process.arch}`];
  if (!hermescPath) {
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of a Gradle release build, which moves debug information to a source map.
  await runCommand(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return (await stat(bytecodePath)).size;
}

async function readSourcePaths(sourceMapPath: string): Promise<string[]> {
  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path
      .relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );
}

/** Bundles index.js with Metro as a release build does, in the existing `outputDirectory`. */
export async function bundleJavaScript(
  platform: BundlePlatform,
  outputDirectory: string,
): Promise<{ bundlePath: string; sourcePaths: string[] }> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return { bundlePath, sourcePaths: await readSourcePaths(sourceMapPath) };
}

/** Bundles index.js and compiles it with Hermes, in the existing `outputDirectory`. */
export async function buildReleaseBundle(
  platform: BundlePlatform,
  outputDirectory: string,
): Promise<ReleaseBundle> {
  const { bundlePath, sourcePaths } = await bundleJavaScript(
    platform,
    outputDirectory,
  );
  return { bytecodeSizeBytes: await compileBytecode(bundlePath), sourcePaths };
}
