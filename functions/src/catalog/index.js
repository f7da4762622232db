import { saveBusiness } from './business.js';
import { endCoupon, saveCoupon } from './coupons.js';
import { photo } from './photoPage.js';
import { saveProduct } from './products.js';
import { addPincodes, removePincodes } from './serviceArea.js';
import { retireSlot } from './slotRetirement.js';
import { restoreSlot, saveSlot } from './slots.js';

export const calls = {
  saveProduct,
  saveSlot,
  retireSlot,
  restoreSlot,
  saveCoupon,
  endCoupon,
  addPincodes,
  removePincodes,
  saveBusiness,
};

export const pages = { photo };
