import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readBuilt = (path) =>
  JSON.parse(readFileSync(new URL(`../../dist/${path}`, import.meta.url)));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the app and nothing from dev/ or test/`, () => {
    const { bundle } = readBuilt('metadata.json').fileMetadata[platform];
    const ours = readBuilt(`${bundle}.map`).sources.filter(
      (path) => !path.includes('node_modules'),
    );
    assert.ok(ours.includes('/navigation/RootNavigator.js'));
    assert.deepEqual(
      ours.filter((path) => /^\/(dev|test)\//.test(path)),
      [],
    );
  });
}
