import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { PROJECT_DIRECTORY } from './runCommand';

const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');
const SOURCE_DIRECTORY_NAME = 'Inferometer';

/** Verifies that the project and ios/Inferometer list the same files. */
export function checkXcodeProject(): string {
  const project = XcodeProject.open(
    path.join(IOS_DIRECTORY, 'Inferometer.xcodeproj/project.pbxproj'),
  );
  const referencedPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .map(reference => reference.props.path ?? '')
    .filter(filePath => filePath.startsWith(`${SOURCE_DIRECTORY_NAME}/`));

  for (const filePath of referencedPaths) {
    assert.ok(
      existsSync(path.join(IOS_DIRECTORY, filePath)),
      `The Xcode project references the missing file ${filePath}`,
    );
  }
  for (const fileName of readdirSync(
    path.join(IOS_DIRECTORY, SOURCE_DIRECTORY_NAME),
  )) {
    assert.ok(
      fileName.startsWith('.') ||
        referencedPaths.includes(`${SOURCE_DIRECTORY_NAME}/${fileName}`),
      `The Xcode project omits ${fileName}`,
    );
  }
  return `${referencedPaths.length} file references resolve`;
}
