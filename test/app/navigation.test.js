import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking, Modal, ScrollView } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import { useToast } from '../../context/OverlayContext';
import Flow from '../../navigation/Flow';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

function InboxScreen() {
  const toast = useToast();
  return (
    <Screen title="Inbox">
      <Button label="Mark all read" onPress={() => toast({ message: 'All read' })} />
    </Screen>
  );
}

async function renderFlow(homeContent) {
  const HomeScreen = () => <Screen title="Home">{homeContent}</Screen>;
  const MenuScreen = () => <Screen title="Menu" />;
  const routes = {
    tabs: {
      Home: { path: '', icon: 'home', screen: () => HomeScreen },
      Menu: { path: 'menu', icon: 'leaf', screen: () => MenuScreen },
    },
    screens: { Inbox: { path: 'inbox', screen: () => InboxScreen } },
  };
  await renderWithFakes(<Flow routes={routes} />);
  await flushTimers();
}

async function press(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushTimers();
}

beforeEach(() => jest.clearAllMocks());

describe('a deep link that arrives while a sheet is open', () => {
  beforeEach(async () => {
    await renderFlow(<Sheet title="Deliver to" />);
    const [, onUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => onUrl({ url: 'katori://inbox' }));
    await flushTimers();
  });

  test('removes the modal', () => {
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('lets the new screen show its toasts', async () => {
    await press('button', 'Mark all read');
    expect(screen.getByText('All read')).toBeOnTheScreen();
  });

  test('restores the sheet on Back', async () => {
    await press('button', 'Back');
    expect(screen.getByText('Deliver to')).toBeOnTheScreen();
  });
});

describe('a tab press', () => {
  const { scrollTo } = ScrollView.prototype;

  beforeEach(() => renderFlow());

  test('scrolls the active tab to its top', async () => {
    await press('tab', 'Home');
    expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: true }]]);
  });

  test('keeps the scroll position when it switches tabs', async () => {
    await press('tab', 'Menu');
    await press('tab', 'Home');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});
