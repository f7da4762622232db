import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { slotsOf } from '#domain/fulfilment/prep';
import { counted, timeRange } from '#domain/wording';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import StatusSplit from './StatusSplit';

export default function SlotProgress({ orders }) {
  const navigation = useNavigation();
  return (
    <Section title="Slot by slot">
      <ListCard>
        {slotsOf(orders).map((slot) => (
          <Touchable
            key={slot.id}
            onPress={() => navigation.navigate('PrepList', { slotId: slot.id })}
            style={styles.slot}
          >
            <Row gap={6}>
              <Row gap={6} align="baseline" wrap grow>
                <Text type="heading">{slot.label}</Text>
                <Text type="small" color="soft">
                  {timeRange(slot)}
                </Text>
              </Row>
              <Text type="smallStrong">{counted(slot.drops, 'drop')}</Text>
              <Icon name="chevron-forward" size={16} />
            </Row>
            <StatusSplit orders={slot.orders} />
          </Touchable>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { gap: 8, paddingVertical: 12 },
});
