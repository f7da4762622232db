import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createBackend } from './src/platform/backend.js';
import { systemClock, unpluggedProviders } from './src/platform/providers.js';
import { createSmtpMail } from './src/platform/smtpMail.js';

const codeKey = defineSecret('CODE_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of invoice e-mails' });

const backend = createBackend(initializeApp(), {
  ...unpluggedProviders,
  clock: systemClock,
  codeKey: () => codeKey.value(),
  mail: createSmtpMail(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
});

export const functions = createFunctions(backend, { secrets: [codeKey, smtpUrl] });
