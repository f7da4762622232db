import { buffer } from 'node:stream/consumers';
import { MARK } from '../../domain/mark.js';

export const INKS = {
  ink: '#0c2340',
  soft: '#475569',
  line: '#cfe8f8',
  tint: '#e0f2fe',
  paper: '#ffffff',
};

/** The bytes of a PDF that `draw` fills through pdfkit. Pages are A4 with no margin, in points. */
export async function renderPdf({ title, createdAt }, draw) {
  // Loaded on use, so that only the functions that make PDFs pay for it at a cold start.
  const { default: PdfDocument } = await import('pdfkit');
  const doc = new PdfDocument({
    size: 'A4',
    margin: 0,
    font: null,
    lang: 'en-IN',
    pdfVersion: '1.5',
    displayTitle: true,
    info: { Title: title, Creator: 'Katori', CreationDate: new Date(createdAt) },
  });
  draw(doc);
  doc.end();
  return buffer(doc);
}

export function drawMark(doc, { x, y, size }) {
  doc.save().translate(x, y);
  doc.scale(size / 100);
  MARK.forEach(({ d, fill }) => doc.path(d).fill(fill));
  doc.restore();
}

/** The `options` of a function that makes PDFs: fonts take memory, and shaping takes the CPU. */
export const PDF_FUNCTION = { memory: '512MiB', concurrency: 4 };
