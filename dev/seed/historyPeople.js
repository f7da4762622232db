const address = (label, line1, floorDesk, area, pincode, lat, lng) => ({
  label,
  line1,
  floorDesk,
  area,
  pincode,
  lat,
  lng,
});

const shivalik = (desk) =>
  address('Office', 'Shivalik Shilp', desk, 'Bodakdev', '380054', 23.0396, 72.5117);

export const HETAL_OFFICE = shivalik('7th floor, desk 14');
export const HETAL_HOME = address(
  'Home',
  'Sarjan Towers',
  'Flat B-402',
  'Memnagar',
  '380052',
  23.0503,
  72.5351,
);

/** The kitchen's other customers. `today` is how far their bowl has got when the demo starts. */
export const REGULARS = [
  {
    person: { uid: 'demo-rohan', name: 'Rohan Desai', phone: '+919825000011' },
    address: shivalik('3rd floor, desk 6'),
    plan: { type: 'salad', slotId: 'lunch', qty: 2, riderNote: 'Leave it at reception' },
    today: 'packed',
  },
  {
    person: { uid: 'demo-farah', name: 'Farah Mansuri', phone: '+919825000012' },
    address: address(
      'Office',
      'Mondeal Heights',
      '11th floor, cabin 2',
      'Jodhpur Char Rasta',
      '380015',
      23.0231,
      72.5068,
    ),
    plan: { type: 'salad', slotId: 'lunch', qty: 1 },
    today: 'preparing',
  },
  {
    person: { uid: 'demo-jignesh', name: 'Jignesh Trivedi', phone: '+919825000013' },
    address: address(
      'Clinic',
      'Samudra Annexe',
      '2nd floor, room 204',
      'Navrangpura',
      '380009',
      23.0312,
      72.5578,
    ),
    plan: { type: 'fruit', slotId: 'morning', qty: 1 },
    today: 'delivered',
  },
  {
    person: { uid: 'demo-meera', name: 'Meera Iyer', phone: '+919825000014' },
    address: address(
      'Studio',
      'Titanium Square',
      '5th floor, desk 21',
      'Thaltej',
      '380059',
      23.0512,
      72.5172,
    ),
    plan: { type: 'fruit', slotId: 'lunch', qty: 1 },
    today: 'scheduled',
  },
  {
    person: { uid: 'demo-parth', name: 'Parth Vyas', phone: '+919825000015' },
    address: address(
      'Office',
      'Abhishree Avenue',
      '4th floor, Design team',
      'Ambawadi',
      '380015',
      23.0224,
      72.5431,
    ),
    plan: {
      type: 'fruit',
      slotId: 'lunch',
      qty: 3,
      riderNote: 'Take the back lift, and call from the lobby',
    },
    today: 'packed',
  },
  {
    person: { uid: 'demo-zoya', name: 'Zoya Pathan', phone: '+919825000016' },
    address: address('Home', 'Goyal Intercity', 'Flat A-903', 'Memnagar', '380052'),
    plan: { type: 'salad', slotId: 'lunch', qty: 1 },
    today: 'packed',
  },
];
