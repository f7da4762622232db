import { notifierContract } from '../contracts/notifier.js';
import { smsContract } from '../contracts/sms.js';
import { openKitchen } from '../support/kitchen.js';

const { sms, notifier, feed } = (await openKitchen({ catalogue: false })).providers;
const sentTo = async (channel, to) => (await feed.latest({ channel, to })).map(({ body }) => body);

smsContract('the stand-in', {
  provider: sms,
  phones: ['+919898000001', '+919898000002'],
  lastText: async (phone) => (await sentTo('sms', phone))[0],
});

notifierContract('the stand-in', {
  provider: notifier,
  userIds: ['asha', 'bina'],
  received: (userId) => sentTo('push', userId),
});
