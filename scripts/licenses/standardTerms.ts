import { readFileSync } from 'node:fs';

/** For each SPDX id, an installed license file and the words that start its terms. */
const TERMS_SOURCES: Record<string, [path: string, firstWords: string]> = {
  'Apache-2.0': ['typescript/LICENSE.txt', 'Apache License'],
  'BSD-3-Clause': ['hyphenate-style-name/LICENSE', 'Redistribution and use'],
  ISC: ['semver/LICENSE', 'Permission to use'],
  MIT: ['react-native/LICENSE', 'Permission is hereby granted'],
};

/** Returns the terms of `license` without a copyright line. */
export function readStandardTerms(license: string): string {
  const source = TERMS_SOURCES[license];
  if (!source) {
    throw new Error(`TERMS_SOURCES has no entry for license "${license}".`);
  }
  const [path, firstWords] = source;
  const text = readFileSync(`node_modules/${path}`, 'utf8');
  const startIndex = text.indexOf(firstWords);
  if (startIndex === -1) {
    throw new Error(`${path} does not contain "${firstWords}".`);
  }
  return text.slice(startIndex);
}
