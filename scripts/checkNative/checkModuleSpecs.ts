import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { codegenConfig } from '../../native/package.json';
import {
  parseJavaSpec,
  parseKotlinOverrides,
  parseObjectiveCMethods,
} from './methodSignatures';
import { PROJECT_DIRECTORY, runReactNativeCli } from './runCommand';

const LIBRARY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'native');
const KOTLIN_DIRECTORY = 'android/src/main/java/app/inferometer/modules';

// Standalone codegen ignores android.javaPackageName.
const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const IOS_SPEC_PATH = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

const readText = (...segments: string[]) =>
  readFile(path.join(...segments), 'utf8');

function assertImplemented(
  fileName: string,
  expected: string[],
  actual: string[],
): void {
  assert.ok(expected.length > 0, `Codegen emitted no method for ${fileName}`);
  const missing = expected.filter(signature => !actual.includes(signature));
  assert.ok(missing.length === 0, `${fileName} lacks ${missing.join('; ')}`);
}

async function checkAndroidModule(
  moduleName: string,
  codegenDirectory: string,
): Promise<void> {
  const fileName = `${moduleName.replace(/^Native|Android$/g, '')}Module.kt`;
  const spec = await readText(
    codegenDirectory,
    JAVA_SPEC_DIRECTORY,
    `${moduleName}Spec.java`,
  );
  const source = await readText(LIBRARY_DIRECTORY, KOTLIN_DIRECTORY, fileName);
  assertImplemented(
    fileName,
    parseJavaSpec(spec),
    parseKotlinOverrides(source),
  );

  const packageSource = await readText(
    LIBRARY_DIRECTORY,
    KOTLIN_DIRECTORY,
    'InferometerPackage.kt',
  );
  assert.ok(
    packageSource.includes(`${moduleName}Spec.NAME`),
    `InferometerPackage.kt does not register ${moduleName}`,
  );
}

async function checkIosModule(
  moduleName: string,
  codegenDirectory: string,
): Promise<void> {
  const classNames: Record<string, string> = codegenConfig.ios.modulesProvider;
  assert.ok(classNames[moduleName], `ios.modulesProvider omits ${moduleName}`);

  const fileName = `${classNames[moduleName]}.mm`;
  const header = await readText(codegenDirectory, IOS_SPEC_PATH);
  const [protocol = ''] =
    header.match(new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's')) ?? [];
  const source = await readText(LIBRARY_DIRECTORY, 'ios', fileName);
  assertImplemented(
    fileName,
    parseObjectiveCMethods(protocol),
    parseObjectiveCMethods(source),
  );
}

/** Runs codegen, then compares each generated signature with its implementation. */
export async function checkModuleSpecs(
  outputDirectory: string,
): Promise<string> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${outputDirectory}`,
  ]);

  const moduleNames = (await readdir(path.join(LIBRARY_DIRECTORY, 'src')))
    .filter(fileName => fileName.startsWith('Native'))
    .map(fileName => path.basename(fileName, '.ts'));
  for (const moduleName of moduleNames) {
    await checkAndroidModule(moduleName, outputDirectory);
    if (!moduleName.endsWith('Android')) {
      await checkIosModule(moduleName, outputDirectory);
    }
  }
  return `${moduleNames.length} modules implement their generated specs`;
}
