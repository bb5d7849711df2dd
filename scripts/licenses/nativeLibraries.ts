import type { LibraryNotice } from './buildLicenseCatalog';
import { readStandardTerms } from './standardTerms';

const META = 'Meta Platforms, Inc. and affiliates';

/**
 * Libraries that llama.rn and React Native link into the app; none is an npm
 * package. Each holder is from the library's license file or source headers.
 */
const NATIVE_LIBRARIES: [name: string, license: string, holder: string][] = [
  ['llama.cpp', 'MIT', '2023-2024 The ggml authors'],
  ['YaRN', 'MIT', '2023 Jeffrey Quesnelle and Bowen Peng'],
  ['JSON for Modern C++', 'MIT', '2013-2025 Niels Lohmann'],
  ['AnyAscii', 'ISC', '2020-2023, Hunter WB <hunterwb.com>'],
  ['OpenCL Headers', 'Apache-2.0', '2008-2023 The Khronos Group Inc.'],
  ['Hermes', 'MIT', META],
  ['Yoga', 'MIT', META],
  ['Fresco', 'MIT', META],
  ['Folly', 'Apache-2.0', META],
  ['fbjni', 'Apache-2.0', 'Facebook, Inc. and its affiliates'],
  ['SoLoader', 'Apache-2.0', META],
  ['glog', 'BSD-3-Clause', '2008, Google Inc. All rights reserved.'],
  [
    'double-conversion',
    'BSD-3-Clause',
    '2006-2011, the V8 project authors. All rights reserved.',
  ],
  ['fmt', 'MIT', '2012 - present, Victor Zverovich and {fmt} contributors'],
  ['fast_float', 'MIT', '2021 The fast_float authors'],
  ['OkHttp', 'Apache-2.0', '2019 Square, Inc.'],
  ['Okio', 'Apache-2.0', '2013 Square, Inc.'],
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
  [
    'Kotlin standard library',
    'Apache-2.0',
    'JetBrains s.r.o. and Kotlin Programming Language contributors',
  ],
  [
    'kotlinx.coroutines',
    'Apache-2.0',
    '2016-2025 JetBrains s.r.o and contributors',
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
