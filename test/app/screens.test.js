// The production entry, with its own apis and services, opened on each route's deep link.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener } from '@react-native-community/netinfo';
import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import EmptyState from '../../components/EmptyState';
import { LOGINS } from '../../dev/logins';
import '../../index';
import { leavingRoutes } from '../../navigation/accountRoutes';
import { setupRoutes, signInRoutes } from '../../navigation/authRoutes';
import { customerRoutes } from '../../navigation/customerRoutes';
import { kitchenRoutes } from '../../navigation/kitchenRoutes';
import { riderRoutes } from '../../navigation/riderRoutes';
import { now } from '../formats/1/database.json';
import phone from '../formats/1/phone.json';
import { firestore, recordsIn, signInAs } from './support/snapshotFirebase';

jest.useFakeTimers();

jest.mock('firebase/app', () => ({ initializeApp: () => ({}) }));
jest.mock('firebase/auth', () => require('./support/snapshotFirebase').auth);
jest.mock('firebase/firestore', () => require('./support/snapshotFirebase').firestore);
jest.mock('firebase/functions', () => require('./support/snapshotFirebase').functions);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { firebase: {}, missingSettings: [], privacyPolicyUrl: 'https://example.com/privacy' },
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// These three have no stand-in for their native halves, and test files of their own.
jest.mock('../../services/googleSignIn', () => ({}));
jest.mock('../../services/map', () => ({ MapView: 'MapView' }));
jest.mock('../../services/pdf/PdfView', () => {
  const { useEffect } = require('react');
  return function PdfView({ onDrawn }) {
    useEffect(onDrawn, [onDrawn]);
  };
});

const HETAL = LOGINS.customer.uid;

const idIn = (name, matches = () => true) => recordsIn(name).find(matches).id;
const hers = (name, matches) => idIn(name, (record) => record.userId === HETAL && matches(record));
const passId = hers('passes', ({ type }) => type === 'salad');

const PARAMS = {
  addressId: hers('addresses', Boolean),
  code: 'TEAM200',
  creditNoteId: idIn('creditNotes'),
  customerId: HETAL,
  date: '2027-01-07',
  deliveryId: hers('deliveries', ({ status }) => status === 'out_for_delivery'),
  invoiceId: passId,
  itemId: idIn('menuItems', ({ type }) => type === 'fruit'),
  orderId: passId,
  passId,
  productId: 'salad-20',
  slotId: 'lunch',
};

const VISITORS = [
  ['a stranger', null, signInRoutes],
  ['a newcomer', 'newcomer', setupRoutes],
  ['a customer', HETAL, customerRoutes],
  ['the kitchen', LOGINS.kitchen.uid, kitchenRoutes],
  ['a rider', LOGINS.rider.uid, riderRoutes],
  ['someone leaving', idIn('users', (user) => user.deletionRequestedAt), leavingRoutes],
];

const Blank = () => null;
const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const isHost = ({ type }) => typeof type === 'string';
const isControl = ({ type, props }) =>
  type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
const hasAccessibleAncestor = ({ parent }) =>
  Boolean(parent) && ((isHost(parent) && parent.props.accessible) || hasAccessibleAncestor(parent));

/** VoiceOver treats an `accessible` view as one element, and can't reach a control inside it. */
const findNestedControls = () =>
  screen.UNSAFE_root.findAll(
    (node) => isHost(node) && isControl(node) && hasAccessibleAncestor(node),
  ).map(({ props }) => props.accessibilityLabel ?? props.role);

/** Launches the app on a route, and gives queries within that screen once it has its content. */
async function open({ path, screen: load }, { isConnected = true } = {}) {
  const link = path.replace(/:(\w+)\??/g, (_, name) => PARAMS[name]);
  Linking.getInitialURL.mockResolvedValue(`katori://${link}`);
  addEventListener.mockImplementation((onChange) => {
    onChange({ isConnected });
    return () => {};
  });
  const [Root] = registerRootComponent.mock.lastCall;
  await renderAsync(<Root />);
  // Each round lets one answer arrive, and the queries that depend on it start.
  for (let round = 0; round < 8; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));

  const page = within(screen.UNSAFE_getByType(load()));
  expect(page.queryAllByLabelText('Loading').length).toBe(0);
  expect(page.UNSAFE_queryAllByType(EmptyState).map(({ props }) => props.title)).toEqual([]);
  expect(page.UNSAFE_queryAllByProps({ role: 'heading' }).length).toBeGreaterThan(0);
  expect(findNestedControls()).toEqual([]);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  return page;
}

beforeEach(async () => {
  complaints.forEach((spy) => spy.mockClear());
  await AsyncStorage.clear();
});

describe.each(VISITORS)('%s', (_, uid, { tabs = {}, screens }) => {
  beforeEach(() => signInAs(uid));

  for (const [name, route] of Object.entries(tabs)) test(`opens ${name}`, () => open(route));

  test.each(Object.entries(screens))('opens %s', async (name, route) => {
    // With nothing drawn under it, a screen has to load all that it shows by itself.
    const blanked = Object.values(tabs).map((tab) =>
      jest.spyOn(tab, 'screen').mockReturnValue(Blank),
    );
    await open(route).finally(() => blanked.forEach((spy) => spy.mockRestore()));
  });
});

test('What we store links to the privacy policy', async () => {
  signInAs(HETAL);
  Linking.openURL.mockResolvedValue();
  const page = await open(customerRoutes.screens.WhatWeStore);
  await fireEventAsync.press(page.getByRole('link', { name: 'Privacy policy' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test.each([
  ['Home', /Tofu Tikka/],
  ['Menu', /Apple Akhrot/],
  ['Orders', /Tofu Tikka/],
  ['Wallet', /Salad 10/],
])('offline, %s opens from what a version 1 app saved', async (name, content) => {
  signInAs(HETAL);
  jest.setSystemTime(now);
  await AsyncStorage.multiSet(
    Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const neverAnswers = () => () => {};
  await firestore.onSnapshot.withImplementation(neverAnswers, async () => {
    const page = await open(customerRoutes.tabs[name], { isConnected: false });
    expect(page.queryAllByText(content).length).toBeGreaterThan(0);
  });
});
