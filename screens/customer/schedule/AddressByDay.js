import { StyleSheet, View } from 'react-native';
import { weekdayName, weekdayShort } from '#domain/wording';
import ChipGroup from '../../../components/ChipGroup';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';

export default function AddressByDay({ addresses, settings, onEdit }) {
  const { days, addressId, addressByDay } = settings;
  if (addresses.length < 2) {
    return (
      <Notice
        icon="home"
        message="Work from home on some days? Add that address, and pick its days here."
      />
    );
  }
  if (!days.length) return null;

  const options = addresses.map(({ id, label }) => ({ value: id, label }));
  return (
    <Section title="Somewhere else on some days?">
      {days.map((day) => (
        <Row key={day}>
          <Text type="label" color="soft" style={{ minWidth: 36 * getFontScale() }}>
            {weekdayShort(day)}
          </Text>
          <View style={styles.choice}>
            <ChipGroup
              fill
              label={weekdayName(day)}
              options={options}
              value={addressByDay[day] ?? addressId}
              onChange={(id) => onEdit({ addressByDay: { ...addressByDay, [day]: id } })}
            />
          </View>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1 },
});
