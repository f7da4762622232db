import { Refusal } from '../domain/refusal.js';

/** Sends nodemailer messages through the server in `settings()`, which gives `{ url, from }`. */
export const createSmtpMail = (settings) => ({
  async send(message) {
    const { url, from } = settings();
    if (!url || !from) throw new Refusal('not-set-up', "E-mail isn't set up yet");
    // Loaded on use, so that only the functions that send mail pay for it at a cold start.
    const { createTransport } = await import('nodemailer');
    await createTransport(url).sendMail({ ...message, from });
  },
});
