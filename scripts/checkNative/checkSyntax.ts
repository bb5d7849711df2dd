import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import NativeParser from 'tree-sitter';
import swiftGrammar from 'tree-sitter-swift';
import { Language, Parser } from 'web-tree-sitter';
import { PROJECT_DIRECTORY } from './runCommand';

/** Directories without build output. */
const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Inferometer',
  'native/android/src',
  'native/ios',
];
const RUBY_PATHS = [
  'Gemfile',
  'ios/Podfile',
  'native/InferometerNative.podspec',
];

type SyntaxValidator = (source: string) => boolean;

async function createWasmValidator(
  languageName: string,
): Promise<SyntaxValidator> {
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`),
    ),
  );
  return source => parser.parse(source)?.rootNode.hasError === false;
}

function isValidSwift(source: string): boolean {
  const parser = new NativeParser();
  parser.setLanguage(swiftGrammar as NativeParser.Language);
  return !parser.parse(source).rootNode.hasError;
}

async function listSourcePaths(): Promise<string[]> {
  const pathsByDirectory = await Promise.all(
    SOURCE_DIRECTORIES.map(async directory => {
      const entries = await readdir(path.join(PROJECT_DIRECTORY, directory), {
        recursive: true,
      });
      return entries.map(entry => path.join(directory, entry));
    }),
  );
  return [...pathsByDirectory.flat(), ...RUBY_PATHS];
}

/** Objective-C++ and Gradle files are omitted, because no installed grammar parses them. */
export async function checkSyntax(): Promise<string> {
  await Parser.init();
  const validators: [RegExp, SyntaxValidator][] = [
    [/\.kt$/, await createWasmValidator('kotlin')],
    [/(Gemfile|Podfile|\.podspec)$/, await createWasmValidator('ruby')],
    [/\.swift$/, isValidSwift],
    [
      /\.(entitlements|plist|xcprivacy|xml)$/,
      source => XMLValidator.validate(source) === true,
    ],
  ];

  const sourcePaths = await listSourcePaths();
  let fileCount = 0;
  for (const [pattern, isValid] of validators) {
    for (const sourcePath of sourcePaths.filter(name => pattern.test(name))) {
      const source = await readFile(
        path.join(PROJECT_DIRECTORY, sourcePath),
        'utf8',
      );
      assert.ok(isValid(source), `${sourcePath} has a syntax error`);
      fileCount += 1;
    }
  }
  return `${fileCount} Kotlin, Swift, Ruby and XML files parse`;
}
