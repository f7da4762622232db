import { deleteAddress, saveAddress, setDefaultAddress } from './addresses.js';
import { saveProfile } from './profile.js';
import { linkPhone, requestOtp, verifyOtp } from './signIn.js';

export const calls = {
  requestOtp,
  verifyOtp,
  linkPhone,
  saveProfile,
  saveAddress,
  deleteAddress,
  setDefaultAddress,
};
