import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { usePushPermission, usePushRegistration } from '../../hooks/usePushPermission';
import { createNotifier, unpluggedPush } from '../../services/notifier';
import { renderWithFakes } from './support/renderWithFakes';

function Permission() {
  usePushRegistration();
  return <Text>{usePushPermission().denied ? 'Denied' : 'Not denied'}</Text>;
}

test('the permission is asked again on return from system settings, and leaving unregisters', async () => {
  const register = jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted');
  const unregister = jest.fn();
  const notifier = createNotifier({ ...unpluggedPush, register, unregister });
  await renderWithFakes(<Permission />, { services: { notifier } });
  await screen.findByText('Denied');

  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
  await screen.findByText('Not denied');
  expect(register.mock.calls).toEqual([['asha'], ['asha']]);

  await screen.unmountAsync();
  expect(unregister).toHaveBeenCalledTimes(1);
});
