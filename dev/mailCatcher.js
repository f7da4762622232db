import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from './emulators.js';

/** A local SMTP server that hands each parsed message to `onMail`. Port 0 picks a free one. */
export async function startMailCatcher(port, onMail) {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, session, done) =>
      simpleParser(stream)
        .then(onMail)
        .then(() => done(), done),
  });
  const listener = smtp.listen(port, HOST);
  await once(listener, 'listening');
  return { port: listener.address().port, stop: () => new Promise((done) => smtp.close(done)) };
}

export const recordMailIn = (feed) => (mail) =>
  feed.record('mail', mail.to.value[0].address, {
    subject: mail.subject,
    text: mail.text,
    attachments: mail.attachments.map(({ filename }) => filename),
  });
