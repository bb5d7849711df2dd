import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import type { LibraryNotice } from './buildLicenseCatalog';
import { readStandardTerms } from './standardTerms';

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string(),
});

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listBundledFiles(platform: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'inferometer-licenses-'));
  const sourceMapPath = join(outputDirectory, 'bundle.map');
  try {
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${join(outputDirectory, 'bundle.js')}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    return sourceMapSchema.parse(readJson(sourceMapPath)).sources;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readPackageNotice(directory: string): LibraryNotice {
  const manifest = manifestSchema.parse(
    readJson(join(directory, 'package.json')),
  );
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name),
  );
  const text = fileName
    ? readFileSync(join(directory, fileName), 'utf8')
    : readStandardTerms(manifest.license);
  return { ...manifest, text };
}

/**
 * Lists the npm packages in the release bundles. The dependency tree would
 * also include React Native's build tools, which do not ship.
 */
export function listPackageNotices(): LibraryNotice[] {
  const directories = ['ios', 'android']
    .flatMap(listBundledFiles)
    .flatMap(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []);
  const notices = [...new Set(directories)].sort().map(readPackageNotice);
  // One version of a package can be installed in several directories.
  return [
    ...new Map(
      notices.map(notice => [`${notice.name}@${notice.version}`, notice]),
    ).values(),
  ];
}
