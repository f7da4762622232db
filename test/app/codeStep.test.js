import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import PhoneProof from '../../components/PhoneProof';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openCodeStep() {
  const apis = { session: { requestCode: async () => {} } };
  await renderWithFakes(<PhoneProof action={{}} label="Sign in" />, { apis });
  await userEvent.paste(screen.getByLabelText('Mobile number'), '9825012345');
  await userEvent.press(screen.getByText('Send code'));
  await screen.findByText('Enter your code');
}

beforeEach(() => exitApp.mockClear());

test('"Change number" returns from the code step with the number kept', async () => {
  await openCodeStep();
  await userEvent.press(screen.getByText('Change number'));
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9825012345');
});

if (Platform.OS === 'android') {
  test('Back returns from the code step with the number kept', async () => {
    await openCodeStep();
    await pressBack();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9825012345');
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('a second Back exits the app', async () => {
    await openCodeStep();
    await pressBack();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
