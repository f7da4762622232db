import * as v from 'valibot';
import { mobileNumber } from '../../functions/src/domain/accounts/phone.js';
import * as fields from '../../functions/src/domain/fields.js';
import { LOGINS } from '../logins.js';
import { bareCall } from './bareCall.js';
import { deliverWhatIsDue, goToNextDelivery } from './demoDay.js';
import { driveRider } from './demoRide.js';
import { runJobs } from './runJobs.js';

const open = (entries, run) => ({ access: 'anyone', input: fields.form(entries), run });
const instant = v.pipe(v.string(), v.transform(Date.parse), v.finite('Give an ISO date and time'));

/** The latest feed `entries`, and `namesByUserId` for the recipients of its pushes. */
async function getFeed({ store, providers }) {
  const entries = await providers.feed.latest();
  const userIds = entries.filter(({ channel }) => channel === 'push').map(({ to }) => to);
  const { users } = await store.getEach({ users: [...new Set(userIds)] });
  return { entries, namesByUserId: Object.fromEntries(users.map(({ id, name }) => [id, name])) };
}

export const devCalls = {
  devBareCall: bareCall,

  devSetClock: open({ iso: instant }, async ({ providers }, { iso }) => {
    await providers.clock.set(iso);
  }),

  devGoToNextDelivery: open({}, goToNextDelivery),

  devDeliverDue: open({}, deliverWhatIsDue),

  devDriveRider: open({ share: v.number(), customerId: v.nullish(v.string()) }, driveRider),

  devRunJobs: open({}, async (ctx) => void (await runJobs(ctx))),

  devLastSms: open({ phone: mobileNumber }, async ({ providers }, { phone }) => {
    const [last] = await providers.feed.latest({ channel: 'sms', to: phone, limit: 1 });
    return { body: last?.body ?? null };
  }),

  devSettlePayment: open(
    { orderId: v.string(), outcome: v.picklist(['paid', 'failed', 'cancelled']) },
    async ({ providers }, { orderId, outcome }) => {
      await providers.payments.settle(orderId, outcome);
    },
  ),

  devFeed: open({}, getFeed),

  devSignIn: open({ login: v.picklist(Object.keys(LOGINS)) }, async ({ auth }, { login }) => ({
    token: await auth.createCustomToken(LOGINS[login].uid),
  })),
};
