import { MINUTE } from '#domain/calendar';

// A camera photo is several megabytes, more than a slow uplink sends within the default timeout.
const UPLOAD_TIMEOUT_MS = MINUTE;

export const menuEditorApi = ({ call }) => ({
  planDish: (bowl) => call('planDish', bowl),
  copyWeek: (weeks) => call('copyWeek', weeks),
  saveDish: (dish) => call('saveDish', dish),
  deleteDish: (choice) => call('deleteDish', choice),
  uploadPhoto: (photo) => call('uploadPhoto', photo, { timeoutMs: UPLOAD_TIMEOUT_MS }),
  saveFruitFact: (fact) => call('saveFruitFact', fact),
  deleteFruitFact: ({ factId }) => call('deleteFruitFact', { factId }),
});
