import { Refusal } from '../domain/refusal.js';

// Left alone, nodemailer waits minutes for a silent server. A query in the URL overrides these.
const PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Sends nodemailer messages through the server in `settings()`, which gives `{ url, from }`. */
export const createSmtpMail = (settings) => ({
  async send(message) {
    const { url, from } = settings();
    if (!url || !from) throw new Refusal('not-set-up', "E-mail isn't set up yet");
    // Loaded on use, so that only the functions that send mail pay for it at a cold start.
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, ...PATIENCE }).sendMail({ ...message, from });
  },
});
