/** The demo kitchen's people. Each signs in with their number and the code shown on screen. */
export const LOGINS = {
  customer: { uid: 'demo-hetal', name: 'Hetal Shah', phone: '+919825000001', role: 'customer' },
  kitchen: { uid: 'demo-nirav', name: 'Nirav Patel', phone: '+919825000002', role: 'kitchen' },
  rider: { uid: 'demo-imran', name: 'Imran Shaikh', phone: '+919825000003', role: 'rider' },
  secondRider: { uid: 'demo-kajal', name: 'Kajal Parmar', phone: '+919825000004', role: 'rider' },
};

/** Who the browser's Google chooser offers. Neither has an account until they first sign in. */
export const GOOGLE_ACCOUNTS = [
  { name: 'Meera Desai', email: 'meera.desai@example.com' },
  { name: 'Rohan Trivedi', email: 'rohan.trivedi@example.com' },
];
