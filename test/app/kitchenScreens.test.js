import { act, screen, userEvent } from '@testing-library/react-native';
import { addDays, SECOND } from '#domain/calendar';
import VoidSheet from '../../components/VoidSheet';
import CustomerScreen from '../../screens/kitchen/customers/CustomerScreen';
import MakeGoodSheet from '../../screens/kitchen/customers/MakeGoodSheet';
import DishFormScreen from '../../screens/kitchen/menu/DishFormScreen';
import PrepListScreen from '../../screens/kitchen/prep/PrepListScreen';
import ReviewCard from '../../screens/kitchen/sales/ReviewCard';
import AddStaffSheet from '../../screens/kitchen/staff/AddStaffSheet';
import { renderScreen } from './support/renderScreen';
import { answering, renderWithFakes } from './support/renderWithFakes';
import { recordsIn } from './support/snapshotFirebase';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => '0b6f3c52-6a0e-4d0b-9a53-6f1c2f0d7e11' }));

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const DELIVERY = recordsIn('deliveries').find(({ status }) => status === 'out_for_delivery');

/** Renders the prep list of `date` with one order, and selects that order. */
async function renderSelectedOrder(date, prepApi) {
  const watchDay = () => answering([{ ...DELIVERY, date }]);
  await renderScreen(PrepListScreen, {
    params: { date },
    apis: { prep: { watchDay, ...prepApi } },
  });
  await userEvent.press((await screen.findAllByRole('checkbox'))[0]);
}

test("the keyboard's Done key does not cancel an order", async () => {
  const cancel = jest.fn();
  await renderSelectedOrder(TODAY, { cancel });
  await userEvent.press(screen.getByText('Cancel order'));

  await userEvent.type(screen.getByLabelText('Reason'), 'Power cut', { submitEditing: true });

  expect(cancel).not.toHaveBeenCalled();
});

test("the keyboard's Done key does not make a delivery good", async () => {
  const makeGood = jest.fn();
  await renderWithFakes(<MakeGoodSheet delivery={DELIVERY} onClose={jest.fn()} />, {
    apis: { customers: { makeGood } },
  });

  await userEvent.type(screen.getByLabelText('Note'), 'Lid was open', { submitEditing: true });

  expect(makeGood).not.toHaveBeenCalled();
});

test("the keyboard's Done key does not void a pass", async () => {
  const voidPass = jest.fn();
  const pass = {
    id: 'pass-1',
    name: 'Salad 5',
    paidPaise: 995_00,
    creditsTotal: 5,
    creditsLeft: 5,
    creditsLapsed: 0,
  };
  await renderWithFakes(
    <VoidSheet
      pass={pass}
      contact={{ name: 'Asha' }}
      deliveries={[]}
      reason="Paid twice"
      onClose={jest.fn()}
    />,
    { apis: { sales: { voidPass } } },
  );

  await userEvent.type(screen.getByLabelText('Refund reference'), 'UTR 7', { submitEditing: true });

  expect(voidPass).not.toHaveBeenCalled();
});

test("the keyboard's Done key does not add staff before a role is chosen", async () => {
  const grant = jest.fn();
  await renderWithFakes(<AddStaffSheet onClose={jest.fn()} />, { apis: { staff: { grant } } });

  await userEvent.type(screen.getByLabelText('Mobile number'), '9825012345', {
    submitEditing: true,
  });

  expect(grant).not.toHaveBeenCalled();
});

test('selected overdue orders can be marked not delivered', async () => {
  const move = jest.fn().mockResolvedValue({ moved: [DELIVERY.id], already: [], stuck: [] });
  await renderSelectedOrder(YESTERDAY, { move });

  await userEvent.press(screen.getByText('Not delivered'));
  await userEvent.press(screen.getByText('Too late'));
  await userEvent.press(screen.getByText('Mark not delivered'));

  expect(move).toHaveBeenCalledWith({
    to: 'failed',
    failReason: 'too_late',
    deliveryIds: [DELIVERY.id],
  });
});

test('a dish save that completes after its form closed does not close another screen', async () => {
  const [dish] = recordsIn('menuItems');
  let resolveSave;
  const apis = {
    menu: { watchItems: () => answering([dish]), watchDaysFrom: () => answering([]) },
    slots: { watchClosedDaysFrom: () => answering([]) },
    menuEditor: { saveDish: () => new Promise((resolve) => (resolveSave = resolve)) },
  };
  const navigation = await renderScreen(DishFormScreen, { params: { itemId: dish.id }, apis });
  await userEvent.press(await screen.findByText('Save dish'));
  await act(async () => navigation.goBack());

  await act(async () => resolveSave({ message: 'Dish saved' }));

  expect(await screen.findByText('Dish saved')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

const buildCustomer = (name) => ({
  contact: { name, createdAt: 0 },
  passes: [],
  unfinished: [],
  actions: [],
});

test("an open Customer screen shows the customer's later changes", async () => {
  const get = jest.fn().mockResolvedValue(buildCustomer('Asha Mehta'));
  const apis = { customers: { get }, orders: { watchLatest: () => answering([]) } };
  await renderScreen(CustomerScreen, { params: { customerId: 'asha' }, apis });
  await screen.findByText('Asha Mehta');

  get.mockResolvedValue(buildCustomer('Asha Joshi'));
  await act(() => jest.advanceTimersByTimeAsync(20 * SECOND));

  expect(await screen.findByText('Asha Joshi')).toBeOnTheScreen();
});

test("a customer's delivery for today is listed after more than a page of future ones", async () => {
  const futureCount = 30;
  const deliveries = Array.from({ length: futureCount + 1 }, (_, index) => ({
    ...DELIVERY,
    id: `delivery-${index}`,
    date: addDays(TODAY, futureCount - index),
  }));
  const apis = {
    customers: { get: async () => buildCustomer('Asha') },
    orders: { watchLatest: (_, count) => answering(deliveries.slice(0, count)) },
  };
  await renderScreen(CustomerScreen, { params: { customerId: 'asha' }, apis });

  await userEvent.press(await screen.findByText('Deliveries'));

  expect(await screen.findByText(/^Thu 7 Jan/)).toBeOnTheScreen();
});

test('a payment review renders its void row, disabled, while the payer is loading', async () => {
  const paidPayment = recordsIn('payments').find(({ passId }) => passId);
  const Review = () => <ReviewCard payment={{ ...paidPayment, problem: 'paid-twice' }} />;
  const apis = { customers: { get: () => new Promise(() => {}) }, sales: {} };

  await renderScreen(Review, { apis });

  expect(screen.getByRole('button', { name: /Void it and refund/ })).toBeDisabled();
});
