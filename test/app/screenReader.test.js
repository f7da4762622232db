// React Native maps `aria-*` props only on some components, so these assert the native props.
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useConfirm } from '../../context/OverlayContext';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('a switch is labelled with the title of its row', async () => {
  await renderWithFakes(<SwitchRow title="Offers" value />);
  expect(screen.getByLabelText('Offers')).toHaveProp('accessibilityLabel', 'Offers');
});

test('text with aria-live is a native live region', async () => {
  await renderWithFakes(<Text aria-live="polite">3 dishes</Text>);
  expect(screen.getByText('3 dishes')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test("a field's error is announced", async () => {
  await renderWithFakes(<Field label="Pincode" error="Enter 6 digits" />);
  expect(announceForAccessibility.mock.calls).toEqual([['Enter 6 digits']]);
});

test("a field's error is the hint of its input", async () => {
  await renderWithFakes(<Field label="Pincode" hint="Of your office" error="Enter 6 digits" />);
  expect(screen.getByLabelText('Pincode')).toHaveProp('accessibilityHint', 'Enter 6 digits');
});

test.each([
  ['danger', [['Payment failed. No money was taken.']]],
  ['info', []],
])('a notice with the %s tone announces %j', async (tone, expectedCalls) => {
  await renderWithFakes(
    <Notice tone={tone} title="Payment failed" message="No money was taken." />,
  );
  expect(announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

test("a stepper's buttons carry its value", async () => {
  await renderWithFakes(<Stepper things="bowls" value={2} min={1} max={5} />);
  expect(screen.getAllByRole('button', { value: { text: '2' } })).toHaveLength(2);
});

if (Platform.OS === 'ios') {
  describe('a dialog over a sheet', () => {
    function OrderSheet({ onClose }) {
      const confirm = useConfirm();
      return (
        <Sheet title="Order" onClose={onClose}>
          <Button label="Cancel" onPress={() => confirm({ title: 'Really?', yes: 'Yes' })} />
        </Sheet>
      );
    }

    async function openDialog(onClose) {
      await renderWithFakes(<OrderSheet onClose={onClose} />);
      await userEvent.press(screen.getByText('Cancel'));
    }

    test('is the only layer that VoiceOver reaches', async () => {
      await openDialog();
      const modalViews = screen.root.findAll(
        ({ type, props }) => type === 'View' && props.accessibilityViewIsModal,
      );
      expect(modalViews).toHaveLength(1);
      expect(modalViews[0]).toContainElement(screen.getByText('Really?'));
    });

    test("closes alone on VoiceOver's escape gesture", async () => {
      const onClose = jest.fn();
      await openDialog(onClose);
      await fireEventAsync(screen.getByText('Really?'), 'accessibilityEscape');
      expect(screen.queryByText('Really?')).toBeNull();
      expect(onClose).not.toHaveBeenCalled();
    });
  });
}
