import { ownedBy } from './client';

export const schedulesApi = ({ call, watchAll }) => ({
  watch: (uid) => watchAll('schedules', ownedBy(uid)),
  save: (settings) => call('saveSchedule', settings),
  pause: ({ type, from, to }) => call('pauseSchedule', { type, from, to }),
  resume: (type) => call('resumeSchedule', { type }),
  stop: (type) => call('stopSchedule', { type }),
});
