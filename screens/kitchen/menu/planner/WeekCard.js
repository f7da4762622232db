import { StyleSheet } from 'react-native';
import { addDays, mondayOf, weekOf } from '#domain/calendar';
import { lastDayToPlan } from '#domain/catalog/closedDays';
import { relativeWeek, weekSpan } from '#domain/menuEditing/overview';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Divider from '../../../../components/Divider';
import Icon from '../../../../components/Icon';
import PeriodStepper from '../../../../components/PeriodStepper';
import Row from '../../../../components/Row';
import Text from '../../../../components/Text';
import { useToday } from '../../../../hooks/useNow';

/** Steps from week to week, and says how much of the week is planned. */
export default function WeekCard({ monday, plan: { planned, wanted }, onWeek, onCopy }) {
  const today = useToday();
  const next = addDays(monday, 7);
  const complete = planned === wanted;
  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={relativeWeek(monday, today)}
        detail={weekSpan(monday)}
        back={{
          label: 'Earlier week',
          disabled: monday <= mondayOf(today),
          onPress: () => onWeek(addDays(monday, -7)),
        }}
        forward={{
          label: 'Later week',
          disabled: weekOf(next).at(-1) > lastDayToPlan(today),
          onPress: () => onWeek(next),
        }}
      />
      <Divider />
      <Row justify="space-between" gap={6} wrap>
        <Row gap={6} style={styles.progress}>
          <Icon
            name={complete ? 'checkmark-circle' : 'pie-chart'}
            color={complete ? 'salad' : 'link'}
          />
          <Text type="smallStrong">
            {complete ? 'All planned' : `${planned} of ${wanted} planned`}
          </Text>
        </Row>
        <Button compact kind="soft" label="Copy a week" onPress={onCopy} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  progress: { flexShrink: 1, paddingLeft: 4 },
});
