import { announcementInput } from '../domain/messaging/announcements.js';
import { REMINDER_TIME } from '../domain/messaging/reminders.js';
import { countAudience, finishAnnouncements, sendAnnouncement, takeStep } from './announcements.js';
import { clearOldMessages, sendBundle, sendLeftovers } from './dispatch.js';
import { retryPushes } from './push.js';
import { remindOfCutoffs, warnOfCredits } from './reminders.js';

async function retryMessages(ctx) {
  await finishAnnouncements(ctx);
  await sendLeftovers(ctx);
  await retryPushes(ctx);
}

export const calls = {
  countAudience: { access: ['kitchen'], run: countAudience },
  sendAnnouncement: { access: ['kitchen'], input: announcementInput, run: sendAnnouncement },
};

export const triggers = {
  sendMessages: { createdIn: 'outboxBundles', options: { timeoutSeconds: 300 }, run: sendBundle },
  spreadAnnouncement: { createdIn: 'announcementSteps', run: takeStep },
};

export const jobs = {
  warnOfCredits: { schedule: 'every day 10:00', run: warnOfCredits },
  remindOfCutoffs: { schedule: `every day ${REMINDER_TIME}`, run: remindOfCutoffs },
  retryMessages: { schedule: 'every 2 minutes', run: retryMessages },
  clearOldMessages: { schedule: 'every day 03:30', run: clearOldMessages },
};
