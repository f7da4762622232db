import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const built = (path) => readFileSync(new URL(`../../dist/${path}`, import.meta.url));
const holdsPdfJs = (path) => built(path).includes('WorkerMessageHandler');

const { fileMetadata } = JSON.parse(built('metadata.json'));

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  test(`pdf.js ships on ${platform} as an asset, outside the bundle`, () => {
    assert.ok(assets.some(({ ext, path }) => ext === 'html' && holdsPdfJs(path)));
    assert.ok(!holdsPdfJs(bundle));
  });
}
