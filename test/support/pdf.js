import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Reads a PDF back as `{ text, pages }`. A page is its `width`, `height` and `pieces` of text. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view;
    const pieces = (await page.getTextContent()).items.map((item) => ({
      text: item.str,
      left: item.transform[4],
      right: item.transform[4] + item.width,
      baseline: height - item.transform[5],
    }));
    pages.push({ width, height, pieces });
  }
  await pdf.destroy();
  const words = pages.flatMap(({ pieces }) => pieces.map(({ text }) => text));
  return { pages, text: words.join(' ').replace(/\s+/g, ' ').trim() };
}
