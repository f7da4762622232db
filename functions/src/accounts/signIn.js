import { Refusal } from '../domain/refusal.js';
import { codeInput, codeRequestInput } from '../domain/accounts/signInCode.js';
import { redeemCode, sendCode } from './codes.js';

const holderOf = async (auth, phoneNumber) => (await auth.getUsers([{ phoneNumber }])).users[0];

/** The Auth user with this number, made if there is none. */
export const authUserFor = async (auth, phoneNumber) =>
  (await holderOf(auth, phoneNumber)) ??
  auth.createUser({ phoneNumber }).catch((error) => {
    if (error.code !== 'auth/phone-number-already-exists') throw error;
    return holderOf(auth, phoneNumber);
  });

export const requestOtp = {
  access: 'anyone',
  input: codeRequestInput,
  run: (ctx, { phone }) => sendCode(ctx, phone),
};

export const verifyOtp = {
  access: 'anyone',
  input: codeInput,
  async run(ctx, input) {
    await redeemCode(ctx, input);
    const { uid } = await authUserFor(ctx.auth, input.phone);
    return { token: await ctx.auth.createCustomToken(uid) };
  },
};

/** Someone who signed in by code and left at Profile setup holds nothing but the number. */
const isAbandoned = async (store, { uid, customClaims, providerData }) =>
  !customClaims?.role &&
  providerData.every(({ providerId }) => providerId === 'phone') &&
  !(await store.get('users', uid));

export const linkPhone = {
  access: ['customer', 'kitchen', 'rider'],
  input: codeInput,
  async run(ctx, { phone, code }) {
    const { auth, store, caller } = ctx;
    if (caller.user.phone === phone) return;
    if (caller.user.phone) throw new Refusal('has-phone', 'Your account already has a number.');

    // The code comes first, so that only a number's owner learns whether it has an account.
    await redeemCode(ctx, { phone, code });
    const holder = await holderOf(auth, phone);
    if (holder && holder.uid !== caller.uid) {
      if (!(await isAbandoned(store, holder))) {
        const message =
          'This number belongs to another Katori account. Sign in with it, or add a different number.';
        throw new Refusal('taken', message, { field: 'phone' });
      }
      await auth.deleteUser(holder.uid);
    }
    await auth.updateUser(caller.uid, { phoneNumber: phone });
    await store.update('users', caller.uid, { phone });
  },
};
