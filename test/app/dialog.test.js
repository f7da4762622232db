import { act, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import Dialog from '../../components/Dialog';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const modal = () => screen.UNSAFE_getByType(Modal).props;

async function ask() {
  const answer = jest.fn();
  await renderWithFakes(
    <Dialog title="Take 2 credits?" yes="Move them" no="Get only 1 bowl" answer={answer} />,
  );
  return answer;
}

test('an answer waits on iOS until the dialog has left the screen', async () => {
  const answer = await ask();
  await userEvent.press(screen.getByText('Get only 1 bowl'));
  if (Platform.OS === 'ios') {
    expect([modal().visible, answer.mock.calls]).toEqual([false, []]);
    await act(async () => modal().onDismiss());
  }
  expect(answer.mock.calls).toEqual([[false]]);
});

test('backing out of a question is neither of its answers', async () => {
  const answer = await ask();
  await act(async () => modal().onRequestClose());
  await act(async () => modal().onDismiss());
  expect(answer.mock.calls).toEqual([[null]]);
});
