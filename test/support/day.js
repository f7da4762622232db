import { addDelivery } from '#domain/booking/delivery';
import { placesMoved } from '#domain/booking/places';
import { idsOf } from '#domain/fulfilment/prep';
import { writeSlotLoads } from '../../functions/src/booking/slotLoads.js';
import { addCustomer } from './booking.js';
import { openKitchen, THURSDAY } from './kitchen.js';

export const FRIDAY = '2027-01-08';

const NAMES = 'Aarav હેતલ Bhavna Chirag प्रिया Dhruv Farah જિજ્ઞેશ Kavya Meera Rohan'.split(' ');
const AREAS = { Bodakdev: '380054', Navrangpura: '380009', Thaltej: '380059', Vejalpur: '380051' };
const BUILDINGS = ['Arcade', 'Business Park', 'Chambers', 'Heights', 'House', 'Plaza', 'Square'];
const SLOT_TURNS = ['morning', 'lunch', 'lunch', 'lunch', 'evening'];

const inTurn = (list, i) => list[i % list.length];

/** Fills `date` with `count` scheduled deliveries. No pass is behind them, so none can be cancelled. */
export async function fillDay(kitchen, date, count) {
  const { store } = kitchen;
  const [slots, day] = await Promise.all([kitchen.all('timeSlots'), store.get('menuDays', date)]);
  const menu = { [date]: await store.getMany('menuItems', day?.itemIds ?? []) };
  const deliveries = [];
  for (let i = 0; i < count; i += 1) {
    const [area, pincode] = inTurn(Object.entries(AREAS), i);
    const place = { area, pincode, line1: `${area} ${inTurn(BUILDINGS, i)}`, lat: null, lng: null };
    addDelivery(
      { userId: `diner-${i}`, deliveries, newId: store.newId },
      { now: THURSDAY, menu, customer: { name: inTurn(NAMES, i) } },
      {
        date,
        type: i % 3 ? 'salad' : 'fruit',
        qty: i % 10 === 1 ? 2 : 1,
        slot: slots.find(({ id }) => id === inTurn(SLOT_TURNS, i)),
        address: { ...place, id: 'office', label: 'Office', floorDesk: `Desk ${i + 1}` },
        scheduleId: null,
      },
    );
  }
  await store.batch((batch) => {
    deliveries.forEach((one) => batch.set('deliveries', one.id, one));
    writeSlotLoads(batch, placesMoved([], deliveries));
  });
  return deliveries;
}

/** An operator, two riders, and the operator's calls on a list of deliveries. */
export async function addStaff(kitchen) {
  const nirav = await kitchen.addPerson({ role: 'kitchen', name: 'Nirav Patel' });
  const imran = await kitchen.addPerson({ role: 'rider', name: 'Imran Shaikh' });
  const kajal = await kitchen.addPerson({ role: 'rider', name: 'Kajal Parmar' });
  const act = (name, orders, data) => nirav.call(name, { deliveryIds: idsOf(orders), ...data });
  const move = (orders, to, how) => act('moveOrders', orders, { to, ...how });
  const assign = (orders, rider = imran) => act('assignRider', orders, { riderId: rider.uid });

  async function pack(orders) {
    await move(orders, 'preparing');
    await move(orders, 'packed');
  }

  async function sendOut(orders) {
    await pack(orders);
    await assign(orders);
    await move(orders, 'out_for_delivery');
  }

  return { nirav, imran, kajal, act, move, assign, pack, sendOut };
}

/** Friday at 10, with staff, and `order`: the two salads that `asha` has paid for, past their cutoff. */
export async function openFriday() {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen, ['salad-20']);
  await asha.extra(FRIDAY, { qty: 2 });
  await kitchen.setClock(FRIDAY, '10:00');
  return { kitchen, asha, order: await asha.on(FRIDAY), ...(await addStaff(kitchen)) };
}
