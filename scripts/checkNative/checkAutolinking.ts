import assert from 'node:assert/strict';
import { runReactNativeCli } from './runCommand';

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: { android: object | null; ios: object | null } }
  >;
  project: { android?: { packageName: string }; ios?: object };
}

export async function checkAutolinking(): Promise<string> {
  const { dependencies, project }: CliConfig = JSON.parse(
    await runReactNativeCli(['config']),
  );

  assert.equal(project.android?.packageName, 'app.inferometer');
  assert.ok(project.ios, 'The CLI finds no iOS project');
  assert.ok(
    'inferometer-native' in dependencies,
    'inferometer-native is not autolinked',
  );
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android, `${name} is not autolinked on Android`);
    assert.ok(platforms.ios, `${name} is not autolinked on iOS`);
  }
  return `${Object.keys(dependencies).length} libraries on both platforms`;
}
