export const newUser = ({ name, phone = null, email = null, role = 'customer' }, now) => ({
  name,
  phone,
  email,
  role,
  theme: 'system',
  notifPrefs: { delivery: true, account: true, promo: false },
  avoid: [],
  jainOnly: false,
  defaultAddressId: null,
  createdAt: now,
  deletionRequestedAt: null,
});
