import * as v from 'valibot';
import { digits, email, form, optional, requestId, text, typedNumber } from '../fields.js';
import { gstin } from '../billing/gstin.js';
import { mobileNumber } from '../accounts/phone.js';
import { revision } from './revisions.js';

export const businessFields = {
  name: text('the legal name', 80),
  address: text('the address', 160),
  // Invoices split the tax into CGST and SGST, which is right only for a seller in the same state.
  gstin: v.pipe(gstin, v.startsWith('24', 'Enter your Gujarat GSTIN, which starts with 24')),
  fssai: digits(14, 'An FSSAI number has 14 digits'),
  sac: digits(6, 'A SAC has 6 digits'),
  gstPercent: typedNumber('the rate', { min: 0, max: 40, decimals: 1 }),
  supportPhone: optional(mobileNumber),
  supportEmail: optional(email),
};

export const businessInput = form({ ...businessFields, requestId: optional(requestId), revision });
