import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, PixelRatio, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import Button from '../../components/Button';
import DateSheet from '../../components/DateSheet';
import Field from '../../components/Field';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useConfirm } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getFontScale } from '../../utils/fontScale';
import { createTimeoutError, REQUEST_TIMEOUT_MS } from '../../utils/timeout';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

test('the date picker offers no Sunday, closed day or day out of range', async () => {
  const onChange = jest.fn();
  const whyNot = (date) => date === '2027-01-14' && 'Closed';
  await renderWithFakes(
    <DateSheet
      title="Start"
      min="2027-01-08"
      whyNot={whyNot}
      onChange={onChange}
      onClose={() => {}}
    />,
  );

  expect(screen.queryByLabelText(/10 Jan/)).toBeNull();
  expect(screen.getByLabelText('Thu 7 Jan')).toBeDisabled();
  expect(screen.getByLabelText('Thu 14 Jan, Closed')).toBeDisabled();
  await userEvent.press(screen.getByLabelText('Mon 11 Jan'));
  expect(onChange).toHaveBeenCalledWith('2027-01-11');
});

test('a call that times out offers a retry with the same input', async () => {
  const send = jest.fn().mockRejectedValueOnce(createTimeoutError()).mockResolvedValue('booked');
  const onDone = jest.fn();
  function Book() {
    const { run } = useAction(send);
    return <Button label="Book" onPress={() => run({ requestId: 'one' }, { onDone })} />;
  }
  await renderWithFakes(<Book />);

  await userEvent.press(screen.getByText('Book'));
  await userEvent.press(await screen.findByText('Retry'));
  expect(send.mock.calls).toEqual([[{ requestId: 'one' }], [{ requestId: 'one' }]]);
  expect(onDone.mock.calls).toEqual([['booked', { requestId: 'one' }]]);
});

test('live queries share one listener, outlast a slow start, and stop with the last reader', async () => {
  const stop = jest.fn();
  const watcher = jest.fn(() => stop);
  function Credits() {
    const query = useLiveQuery({ queryKey: ['credits'], watch: () => watcher });
    return <Loaded queries={[query]}>{(credits) => <Text>{credits} credits</Text>}</Loaded>;
  }
  await renderWithFakes([<Credits key="home" />, <Credits key="wallet" />]);
  const [[onData]] = watcher.mock.calls;

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1));
  expect(await screen.findAllByText("That didn't load")).toHaveLength(2);
  await act(async () => onData(14));
  expect(await screen.findAllByText('14 credits')).toHaveLength(2);

  await screen.unmountAsync();
  expect([watcher.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);
});

describe('sheets and questions', () => {
  const onIos = Platform.OS === 'ios';
  const presented = () =>
    screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);
  const press = (label) => userEvent.press(screen.getByText(label));

  function Order({ onAnswer }) {
    const [title, setTitle] = useState('Order');
    const confirm = useConfirm();
    const ask = () => confirm({ title: 'Really?', yes: 'Yes' }).then(onAnswer);
    return (
      <Sheet key={title} title={title} onClose={() => {}}>
        <Button label="Next" onPress={() => setTitle('Rider')} />
        <Button label="Ask" onPress={ask} />
      </Sheet>
    );
  }

  test('on iOS a sheet waits for the one that it replaces to leave', async () => {
    await renderWithFakes(<Order />);
    await fireEventAsync.press(screen.getByText('Next'));
    expect(presented()).toHaveLength(onIos ? 0 : 1);
    expect(await screen.findByText('Rider')).toBeOnTheScreen();
  });

  test("on iOS a question shares its sheet's modal, so both can close at once", async () => {
    const onAnswer = jest.fn();
    await renderWithFakes(<Order onAnswer={onAnswer} />);
    await press('Ask');
    expect(presented()).toHaveLength(onIos ? 1 : 2);
    await press('Not now');
    expect(onAnswer.mock.calls).toEqual([[false]]);
    expect(screen.queryByText('Really?')).toBeNull();
    expect(screen.getByText('Order')).toBeOnTheScreen();
  });

  if (!onIos) {
    test("Android's Back leaves a question with neither of its answers", async () => {
      const onAnswer = jest.fn();
      await renderWithFakes(<Order onAnswer={onAnswer} />);
      await press('Ask');
      await act(async () => presented().at(-1).props.onRequestClose());
      expect(onAnswer.mock.calls).toEqual([[null]]);
      expect(presented()).toHaveLength(1);
    });
  }
});

describe('when the keyboard opens, a sheet', () => {
  const { scrollTo } = ScrollView.prototype;

  async function showKeyboard(focusedInput) {
    await renderWithFakes(<Sheet title="Change delivery" />);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    KeyboardEvents.addListener.mock.calls
      .filter(([event]) => event === 'keyboardDidShow')
      .forEach(([, listener]) => listener());
  }

  beforeEach(() => jest.clearAllMocks());

  test('scrolls to the label of the focused input', async () => {
    await showKeyboard({ measureLayout: (_ancestor, onMeasured) => onMeasured(16, 500) });
    expect(scrollTo.mock.calls).toEqual([[{ y: 460 }]]);
  });

  test('does not scroll when no input is focused', async () => {
    await showKeyboard(null);
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test.each([
  [1.3, 1.3],
  [3.571, 2],
])('at a system font scale of %d, layouts scale by %d', (systemScale, expectedScale) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(systemScale);
  expect(getFontScale()).toBe(expectedScale);
});

test('an input has the same font scale limit as its label', async () => {
  await renderWithFakes(<Field label="Pincode" />);
  expect(screen.getByLabelText('Pincode')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Pincode')).toHaveProp('maxFontSizeMultiplier', 2);
});
