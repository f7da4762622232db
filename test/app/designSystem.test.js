import { act, screen, userEvent } from '@testing-library/react-native';
import Button from '../../components/Button';
import DateSheet from '../../components/DateSheet';
import Loaded from '../../components/Loaded';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { PATIENCE_MS, tooSlow } from '../../utils/problem';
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
  const send = jest.fn().mockRejectedValueOnce(tooSlow()).mockResolvedValue('booked');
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

  await act(() => jest.advanceTimersByTimeAsync(PATIENCE_MS + 1));
  expect(await screen.findAllByText("That didn't load")).toHaveLength(2);
  await act(async () => onData(14));
  expect(await screen.findAllByText('14 credits')).toHaveLength(2);

  await screen.unmountAsync();
  expect([watcher.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);
});
