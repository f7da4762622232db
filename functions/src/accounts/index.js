import { deleteAddress, saveAddress, setDefaultAddress } from './addresses.js';
import { saveProfile } from './profile.js';
import { linkPhone, requestOtp, verifyOtp } from './signIn.js';
import { listStaff, listStaffActions } from './staffLists.js';
import { grantRole, removeRole } from './staffRoles.js';

export const calls = {
  requestOtp,
  verifyOtp,
  linkPhone,
  saveProfile,
  saveAddress,
  deleteAddress,
  setDefaultAddress,
  listStaff,
  grantRole,
  removeRole,
  listStaffActions,
};
