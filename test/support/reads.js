/** From the next page load, counts the documents that Firestore sends. Gives a way to ask. */
export async function countReads(page) {
  // The listeners' stream never ends, so its chunks are counted as the SDK parses them.
  await page.addInitScript(() => {
    const { parse } = JSON;
    globalThis.documentsRead = 0;
    JSON.parse = (text, reviver) => {
      globalThis.documentsRead += String(text).split('"documentChange"').length - 1;
      return parse(text, reviver);
    };
  });
  return () => page.evaluate(() => globalThis.documentsRead);
}
