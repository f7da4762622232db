import * as v from 'valibot';
import * as fields from '../../functions/src/domain/fields.js';
import { LOGINS } from '../logins.js';
import { bareCall } from './bareCall.js';
import { deliverWhatIsDue, goToNextDelivery } from './demoDay.js';
import { driveRider } from './demoRide.js';
import { runJobs } from './runJobs.js';

const open = (entries, run) => ({ access: 'anyone', input: fields.form(entries), run });
const instant = v.pipe(v.string(), v.transform(Date.parse), v.finite('Give an ISO date and time'));

export const devCalls = {
  devBareCall: bareCall,

  devSetClock: open({ iso: instant }, async ({ providers }, { iso }) => {
    await providers.clock.set(iso);
  }),

  devGoToNextDelivery: open({}, goToNextDelivery),

  devDeliverDue: open({}, deliverWhatIsDue),

  devDriveRider: open({ share: v.number() }, driveRider),

  devRunJobs: open({}, async (ctx) => void (await runJobs(ctx))),

  devLastSms: open({ phone: v.string() }, async ({ providers }, { phone }) => {
    const [last] = await providers.feed.latest({ channel: 'sms', to: phone, limit: 1 });
    return { body: last?.body ?? null };
  }),

  devSettlePayment: open(
    { orderId: v.string(), outcome: v.picklist(['paid', 'failed', 'cancelled']) },
    async ({ providers }, { orderId, outcome }) => {
      await providers.payments.settle(orderId, outcome);
    },
  ),

  devFeed: open({}, async ({ providers }) => ({ entries: await providers.feed.latest() })),

  devSignIn: open({ login: v.picklist(Object.keys(LOGINS)) }, async ({ auth }, { login }) => ({
    token: await auth.createCustomToken(LOGINS[login].uid),
  })),
};
