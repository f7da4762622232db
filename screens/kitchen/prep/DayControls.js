import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { workingDayFrom } from '#domain/fulfilment/prep';
import DateSheet from '../../../components/DateSheet';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useToday } from '../../../hooks/useNow';

export default function DayControls({ date, slotId, canPrint }) {
  const navigation = useNavigation();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  // Today is left unnamed, so that a list left open overnight turns to the new day.
  const goTo = (picked) =>
    navigation.setParams({
      date: picked === workingDayFrom(today) ? undefined : picked,
      slotId: undefined,
      show: undefined,
    });

  return (
    <Row gap={8}>
      <IconButton icon="calendar-outline" label="Pick a day" onPress={() => setPicking(true)} />
      <IconButton
        icon="print-outline"
        label="Prep sheet and labels"
        disabled={!canPrint}
        onPress={() => navigation.navigate('PrepSheet', { date, slotId })}
      />
      {picking && (
        <DateSheet
          title="Pick a day"
          value={date}
          onChange={goTo}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
