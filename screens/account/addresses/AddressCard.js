import { useNavigation } from '@react-navigation/native';
import { streetInWords } from '#domain/accounts/address';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useToast } from '../../../context/OverlayContext';
import { useSetDefaultAddress } from '../../../hooks/useAddresses';
import DeleteAddressButton from './DeleteAddressButton';
import { labelChoiceOf } from './labels';

export default function AddressCard({ address, others }) {
  const { id, label, floorDesk, isDefault } = address;
  const navigation = useNavigation();
  const toast = useToast();
  const setDefault = useSetDefaultAddress();
  const onDone = () =>
    toast({
      tone: 'good',
      message: `${label} is now your default. Schedules and booked bowls keep their address.`,
    });

  return (
    <Card role="group" aria-label={label} gap={6} style={{ paddingBottom: 6 }}>
      <Row gap={12} align="flex-start" style={{ marginBottom: 8 }}>
        <IconDisc name={labelChoiceOf(label).icon} tone={isDefault ? 'good' : 'info'} />
        <Stack gap={2} grow>
          <Text type="title" role="heading" aria-level={2}>
            {label}
          </Text>
          {Boolean(floorDesk) && <Text type="strong">{floorDesk}</Text>}
          <Text type="small" color="soft">
            {streetInWords(address)}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row justify="space-between" gap={0} wrap>
        {isDefault ? (
          <Badge tone="good" icon="checkmark-circle" label="Default" />
        ) : (
          <Button
            compact
            needsConnection
            kind="quiet"
            label="Make default"
            busy={setDefault.pending}
            onPress={() => setDefault.run(id, { onDone })}
          />
        )}
        <Row gap={4}>
          <Button
            compact
            kind="quiet"
            label="Edit"
            onPress={() => navigation.navigate('AddressForm', { addressId: id })}
          />
          <DeleteAddressButton address={address} others={others} />
        </Row>
      </Row>
    </Card>
  );
}
