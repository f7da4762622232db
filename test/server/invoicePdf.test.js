import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountInWords } from '#domain/billing/amountInWords';
import { instantOf } from '#domain/calendar';
import { invoiceRecord } from '#domain/billing/invoiceRecord';
import { invoiceContent } from '../../functions/src/billing/invoicePdf/content.js';
import { taxDocumentPdf } from '../../functions/src/billing/invoicePdf/layout.js';
import { renderPdf } from '../../functions/src/platform/pdf/document.js';
import { writeText } from '../../functions/src/platform/pdf/text.js';
import { readPdf } from '../support/pdf.js';

// How a letter that its font lacks reads back.
const MISSING_GLYPH = /\0/;

async function invoiceWith({ user, payment, address } = {}) {
  const invoice = invoiceRecord({
    number: 'KT/26-27/000042',
    business: {
      name: 'Katori Foods LLP',
      address: '12 Sindhu Bhavan Road, Ahmedabad 380054',
      gstin: '24AAKFK0000K1ZT',
      fssai: '10726000000001',
      sac: '996331',
      gstPercent: 5,
    },
    user: { name: 'Asha Mehta', phone: '+919825012345', email: 'asha@example.com', ...user },
    address:
      address === null
        ? null
        : { line1: 'Shivalik Shilp', area: 'Bodakdev', pincode: '380054', ...address },
    payment: {
      id: '5d41402abc4b2a76b9719d91',
      paidAt: instantOf('2027-01-08', '00:10'),
      product: { type: 'salad', name: 'Salad 20', meals: 20, validityDays: 60, pricePaise: 299900 },
      couponCode: 'WELCOME10',
      discountPaise: 29990,
      amountPaise: 269910,
      ...payment,
    },
  });
  return readPdf(await taxDocumentPdf(invoiceContent(invoice)));
}

const assertSays = (text, phrases) =>
  assert.deepEqual(
    phrases.filter((phrase) => !text.includes(phrase)),
    [],
    text,
  );

test('the invoice states all that its record froze, dated in India', async () => {
  const payment = { companyName: 'Narmada Textiles', gstin: '27AAPFU0939F1ZV' };
  assertSays((await invoiceWith({ payment })).text, [
    'Tax invoice',
    'Invoice number KT/26-27/000042 Invoice date 8 Jan 2027',
    'Place of supply Gujarat (24) Reverse charge No',
    'Sold by Katori Foods LLP 12 Sindhu Bhavan Road, Ahmedabad 380054',
    'GSTIN 24AAKFK0000K1ZT FSSAI licence 10726000000001',
    'Billed to Narmada Textiles Asha Mehta Shivalik Shilp, Bodakdev, Ahmedabad 380054',
    '+91 98250 12345 asha@example.com GSTIN 27AAPFU0939F1ZV',
    'Salad 20 Meal pass for 20 salads, valid for 60 days 996331 1 ₹2,999.00',
    'Discount Coupon WELCOME10 −₹299.90',
    'Taxable value ₹2,570.58 CGST at 2.5% ₹64.26 SGST at 2.5% ₹64.26 Total paid ₹2,699.10',
    'Rupees Two Thousand Six Hundred Ninety-Nine and Ten Paise Only',
    'Payment reference 5d41402abc4b2a76b9719d91',
  ]);
});

test('what the buyer did not give is left out', async () => {
  const { text } = await invoiceWith({
    user: { email: null },
    address: null,
    payment: {
      companyName: null,
      gstin: null,
      couponCode: null,
      discountPaise: 0,
      amountPaise: 299900,
    },
  });
  assertSays(text, ['Billed to Asha Mehta +91 98250 12345 Description', 'Total paid ₹2,999.00']);
  assert.doesNotMatch(text, /null|undefined|Discount/);
});

test('Gujarati and Hindi have a glyph for every letter, and markup stays text', async () => {
  const { text } = await invoiceWith({
    user: { name: 'હેતલ શાહ कमला <b>&amp;</b> (x) Tj 🥗' },
    payment: { companyName: 'શ્રી કૃષ્ણ क्षितिज Traders' },
  });
  assertSays(text.replaceAll(' ', ''), ['હેતલશાહकमला<b>&amp;</b>(x)Tj']);
  assert.doesNotMatch(text, MISSING_GLYPH);
});

test('a name wholly in a script with no font prints as Customer, above the number', async () => {
  for (const name of ['கமலா ராஜன்', 'عائِشہ خان']) {
    const { text } = await invoiceWith({ user: { name }, address: null });
    assertSays(text, ['Billed to Customer +91 98250 12345']);
  }
});

test('other words in a script with no font print as one omission mark', async () => {
  const { text } = await invoiceWith({ address: { line1: '12 முருகன் இல்லம், Café Block' } });
  assertSays(text, ['12 […], Café Block']);
  assert.doesNotMatch(text, MISSING_GLYPH);
});

test('the longest details wrap inside the margins of one A4 page', async () => {
  const companyName = 'W'.repeat(100);
  const { text, pages } = await invoiceWith({
    user: {
      name: 'Venkatanarasimharajuvaripeta '.repeat(2),
      email: `${'m'.repeat(240)}@example.com`,
    },
    address: { line1: 'Shivalik Shilp Business Tower, '.repeat(4) },
    payment: { companyName, gstin: '27AAPFU0939F1ZV' },
  });
  const [{ width, height, pieces }] = pages;
  assert.deepEqual([pages.length, Math.round(width), Math.round(height)], [1, 595, 842]);
  assertSays(text.replaceAll(' ', ''), [companyName, 'Totalpaid₹2,699.10', 'Issuedelectronically']);
  const strays = pieces.filter(
    ({ left, right, baseline }) => left < 40 || right > width - 40 || baseline > height - 12,
  );
  assert.deepEqual(strays, []);
});

test('text past its last line ends in an ellipsis', async () => {
  const bytes = await renderPdf({ title: 'Label', createdAt: 0 }, (doc) =>
    writeText(doc, 'bowl '.repeat(9), { x: 0, y: 0, width: 62, maxLines: 2 }),
  );
  assert.equal((await readPdf(bytes)).text, 'bowl bowl bowl bowl…');
});

test('amounts are spelled in lakhs and crores', () => {
  assert.deepEqual(
    [0, 101, 1900, 4000, 10_005_00, 1_23_450_00, 12_00_00_000_99].map(amountInWords),
    [
      'Rupees Zero Only',
      'Rupees One and One Paisa Only',
      'Rupees Nineteen Only',
      'Rupees Forty Only',
      'Rupees Ten Thousand Five Only',
      'Rupees One Lakh Twenty-Three Thousand Four Hundred Fifty Only',
      'Rupees Twelve Crore and Ninety-Nine Paise Only',
    ],
  );
});
