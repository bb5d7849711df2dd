import type { LibraryNotice } from './buildLicenseCatalog';
import { readStandardTerms } from './standardTerms';

const META = 'Meta Platforms, Inc. and affiliates';

/** Libraries that llama.rn and React Native link into the app; none is an npm package. */
const NATIVE_LIBRARIES: [name: string, license: string, holder: string][] = [
  ['llama.cpp', 'MIT', '2023-2024 The ggml authors'],
  ['JSON for Modern C++', 'MIT', '2013-2025 Niels Lohmann'],
  ['AnyAscii', 'ISC', '2020-2023, Hunter WB'],
  ['OpenCL Headers', 'Apache-2.0', 'The Khronos Group Inc.'],
  ['Hermes', 'MIT', META],
  ['Yoga', 'MIT', META],
  ['Fresco', 'MIT', META],
  ['Folly', 'Apache-2.0', META],
  ['fbjni', 'Apache-2.0', META],
  ['SoLoader', 'Apache-2.0', META],
  ['glog', 'BSD-3-Clause', '2008, Google Inc.'],
  ['double-conversion', 'BSD-3-Clause', '2006-2011, the V8 project authors'],
  ['fmt', 'MIT', '2012-present, Victor Zverovich and {fmt} contributors'],
  ['fast_float', 'MIT', '2021 The fast_float authors'],
  ['OkHttp', 'Apache-2.0', 'Square, Inc.'],
  ['Okio', 'Apache-2.0', 'Square, Inc.'],
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
  [
    'Kotlin standard library',
    'Apache-2.0',
    'JetBrains s.r.o. and contributors',
  ],
];

export function listNativeNotices(): LibraryNotice[] {
  return NATIVE_LIBRARIES.map(([name, license, holder]) => ({
    name,
    version: null,
    license,
    text: `Copyright (c) ${holder}\n\n${readStandardTerms(license)}`,
  }));
}
