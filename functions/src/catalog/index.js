import { saveBusiness } from './business.js';
import { endCoupon, saveCoupon } from './coupons.js';
import { closedDayCalls, refundClosedDays } from './closedDays.js';
import { followMenu } from './followMenu.js';
import { fruitFactCalls } from './fruitFacts.js';
import { createJobTrigger } from './jobRequests.js';
import { menuCalls } from './menu.js';
import { getKitchenFigures } from './figures.js';
import { photo } from './photoPage.js';
import { uploadPhoto } from './photos.js';
import { saveProduct } from './products.js';
import { addPincodes, removePincodes } from './serviceArea.js';
import { retireSlot } from './slotRetirement.js';
import { restoreSlot, saveSlot } from './slots.js';

export const calls = {
  ...closedDayCalls,
  ...fruitFactCalls,
  ...menuCalls,
  uploadPhoto,
  saveProduct,
  saveSlot,
  retireSlot,
  restoreSlot,
  saveCoupon,
  endCoupon,
  addPincodes,
  removePincodes,
  saveBusiness,
  getKitchenFigures,
};

export const jobs = {
  followMenu: { schedule: 'every 5 minutes', run: followMenu },
  refundClosedDays: { schedule: 'every 5 minutes', run: refundClosedDays },
};

export const triggers = { runRequestedJob: createJobTrigger(jobs) };

export const pages = { photo };
