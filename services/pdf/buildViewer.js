// Runs in Node as Metro starts. It is not part of the app's bundle.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const beside = (name) => new URL(name, import.meta.url);

// With the worker's code already on the page, pdf.js fetches nothing.
const PDF_JS = ['pdf.worker.min.mjs', 'pdf.min.mjs'];

const inline = (file) =>
  `<script type="module">${readFileSync(resolve(`pdfjs-dist/legacy/build/${file}`), 'utf8')}</script>`;

/** Writes the template and pdf.js into one page, which ships as an asset and works offline. */
export function buildPdfViewer() {
  const template = readFileSync(beside('viewer.template.html'), 'utf8');
  const page = template.replace('<!-- pdf.js -->', () => PDF_JS.map(inline).join('\n'));
  writeFileSync(beside('viewer.html'), page);
}
