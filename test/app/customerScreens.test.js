import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import Button from '../../components/Button';
import AddressFormScreen from '../../screens/account/addresses/AddressFormScreen';
import OpeningScreen from '../../screens/auth/OpeningScreen';
import BuyPassScreen from '../../screens/customer/buy/BuyPassScreen';
import ReceiptScreen from '../../screens/customer/buy/ReceiptScreen';
import AddExtraScreen from '../../screens/customer/extra/AddExtraScreen';
import DayStrip from '../../screens/customer/extra/DayStrip';
import { renderScreen } from './support/renderScreen';
import { answering, NOW, renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => 'request-id' }));

const watchEmpty = () => answering([]);
const watchDenied = () => (onData, onError) => onError({ code: 'permission-denied' });

test('an address save that resolves after Back closes no other screen', async () => {
  const address = {
    id: 'office',
    label: 'Office',
    line1: 'Shivalik Shilp',
    area: 'Bodakdev',
    pincode: '380054',
  };
  let resolveSave;
  const apis = {
    addresses: {
      watch: () => answering([address]),
      save: () => new Promise((resolve) => (resolveSave = resolve)),
    },
    settings: { watch: () => answering(null) },
  };
  const navigation = await renderScreen(AddressFormScreen, {
    params: { addressId: address.id },
    apis,
  });

  await userEvent.press(await screen.findByText('Save address'));
  await userEvent.press(screen.getByLabelText('Back'));
  await act(async () => resolveSave({}));

  await screen.findByText('Address saved');
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('Buy a pass opens on fruit when no salad pass is on sale', async () => {
  const product = {
    id: 'fruit-5',
    type: 'fruit',
    name: 'Fruit 5',
    meals: 5,
    validityDays: 15,
    pricePaise: 745_00,
    active: true,
  };
  const apis = {
    products: { watch: () => answering([product]) },
    menu: { watchItems: watchEmpty },
  };
  await renderScreen(BuyPassScreen, { apis });

  expect(await screen.findByText('Continue · ₹745')).toBeOnTheScreen();
});

test("another account's receipt leads to the wallet", async () => {
  const apis = { payments: { watchOne: watchDenied }, schedules: { watch: watchEmpty } };
  await renderScreen(ReceiptScreen, { params: { orderId: 'other' }, apis });

  expect(await screen.findByText('Open Wallet')).toBeOnTheScreen();
});

test('Add extra shows an empty state while the kitchen has no slots', async () => {
  const apis = {
    addresses: { watch: watchEmpty },
    deliveries: { watchFrom: watchEmpty },
    passes: { watchEndingFrom: watchEmpty },
    schedules: { watch: watchEmpty },
    slots: { watch: watchEmpty, watchClosedDaysFrom: watchEmpty, watchLoadsFrom: watchEmpty },
  };
  await renderScreen(AddExtraScreen, { apis });

  expect(await screen.findByText('No delivery times yet')).toBeOnTheScreen();
});

describe("an extra's day chips, opened on a late date,", () => {
  const slot = { id: 'lunch', start: '12:30', cutoffHoursBefore: 12, capacity: 9, active: true };

  function StatefulDayStrip() {
    const [date, setDate] = useState('2027-01-20');
    return (
      <>
        <DayStrip world={{ now: NOW, slots: [slot] }} value={date} onChange={setDate} />
        <Button label="Suggest tomorrow" onPress={() => setDate('2027-01-08')} />
      </>
    );
  }

  beforeEach(() => renderWithFakes(<StatefulDayStrip />));

  test('keep their positions when one is tapped', async () => {
    await userEvent.press(screen.getByLabelText('Fri 22 Jan'));

    const [first, , third] = screen.getAllByRole('radio');
    expect(first).toHaveAccessibleName('Wed 20 Jan');
    expect(third).toBeChecked();
  });

  test('include a date that the form sets', async () => {
    await userEvent.press(screen.getByText('Suggest tomorrow'));

    expect(screen.getByRole('radio', { name: 'Fri 8 Jan' })).toBeChecked();
  });
});

test('a user whose profile fails to load can sign out', async () => {
  const signOut = jest.fn();
  const apis = { profile: { watch: watchDenied }, session: { signOut } };
  await renderWithFakes(<OpeningScreen />, { apis });

  await userEvent.press(await screen.findByText('Sign out'));

  expect(signOut).toHaveBeenCalledTimes(1);
});
