import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import {
  BUNDLE_PLATFORMS,
  bundleJavaScript,
} from '../checkNative/buildReleaseBundle';
import type { LibraryNotice } from './buildLicenseCatalog';
import { readStandardTerms } from './standardTerms';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string(),
});

async function listBundledFiles(): Promise<string[]> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'licenses-'));
  try {
    const bundles = await Promise.all(
      BUNDLE_PLATFORMS.map(platform =>
        bundleJavaScript(platform, outputDirectory),
      ),
    );
    return bundles.flatMap(bundle => bundle.sourcePaths);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

function readPackageNotice(directory: string): LibraryNotice {
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')),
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
export async function listPackageNotices(): Promise<LibraryNotice[]> {
  const directories = (await listBundledFiles()).flatMap(
    path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? [],
  );
  const notices = [...new Set(directories)].sort().map(readPackageNotice);
  // One version of a package can be installed in several directories.
  return [
    ...new Map(
      notices.map(notice => [`${notice.name}@${notice.version}`, notice]),
    ).values(),
  ];
}
