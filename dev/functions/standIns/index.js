import * as v from 'valibot';
import { mobileNumber } from '../../../functions/src/domain/accounts/phone.js';
import { createSmtpMail } from '../../../functions/src/platform/smtpMail.js';
import { HOST, PORTS } from '../../emulators.js';
import { createSettableClock } from './clock.js';
import { createFeed } from './feed.js';
import { createPretendPayments } from './payments.js';

export function createStandIns(store) {
  const feed = createFeed(store);
  return {
    feed,
    clock: createSettableClock(store),
    codeKey: () => 'a key for the emulator only',
    payments: createPretendPayments(store),
    sms: { send: (phone, body) => feed.record('sms', phone, body) },
    notifier: { send: (userId, kind, body) => feed.record('push', userId, { kind, ...body }) },
    callBridge: {
      connect: async (riderPhone, customerPhone) =>
        feed.record('call', v.parse(mobileNumber, customerPhone), { riderPhone }),
    },
    mail: createSmtpMail(() => ({
      url: `smtp://${HOST}:${PORTS.mail}`,
      from: 'Katori <hello@katori.example>',
    })),
  };
}
