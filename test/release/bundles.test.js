import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readBuilt = (path) =>
  JSON.parse(readFileSync(new URL(`../../dist/${path}`, import.meta.url)));

function readSourcePaths(platform) {
  const { bundle } = readBuilt('metadata.json').fileMetadata[platform];
  return readBuilt(`${bundle}.map`).sources;
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
    const appPaths = readSourcePaths(platform).filter((path) => !path.includes('node_modules'));
    assert.ok(appPaths.includes('/navigation/RootNavigator.js'));
    assert.deepEqual(
      appPaths.filter((path) => /^\/(dev|test)\//.test(path)),
      [],
    );
  });

  // With two copies, Auth registers in one and the app crashes looking for it in the other.
  test(`the ${platform} bundle has one copy of @firebase/app`, () => {
    const copies = readSourcePaths(platform).filter((path) => path.includes('/@firebase/app/'));
    assert.equal(copies.length, 1, copies.join(', '));
  });
}
