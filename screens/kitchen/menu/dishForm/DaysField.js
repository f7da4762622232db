import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { closureOn, lastDayToPlan } from '#domain/catalog/closedDays';
import { dishesOn, plannedDatesOf } from '#domain/menuEditing/changes';
import { namedDate, shortDate } from '#domain/wording';
import DateSheet from '../../../../components/DateSheet';
import FieldError from '../../../../components/FieldError';
import IconButton from '../../../../components/IconButton';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import Section from '../../../../components/Section';

/** The form holds only the days added and dropped, so saving can't undo another operator's planning. */
export default function DaysField({ form: { control }, menu, item }) {
  const type = useWatch({ control, name: 'type' });
  const { field: added, fieldState } = useController({ control, name: 'addDates' });
  const { field: dropped } = useController({ control, name: 'dropDates' });
  const [picking, setPicking] = useState(false);

  const planned = plannedDatesOf(menu, item?.id);
  const dates = [...new Set([...planned, ...added.value])]
    .filter((date) => !dropped.value.includes(date))
    .sort();

  function setDates(wanted) {
    added.onChange(wanted.filter((date) => !planned.includes(date)));
    dropped.onChange(planned.filter((date) => !wanted.includes(date)));
  }

  function renderDay(date) {
    const rival = dishesOn(menu, date).find((dish) => dish.type === type && dish.id !== item?.id);
    return (
      <ListRow
        key={date}
        icon="calendar-outline"
        tone={type}
        title={namedDate(date, menu.today)}
        detail={rival && `In place of ${rival.name}`}
      >
        <IconButton
          icon="close"
          label={`Take it off ${shortDate(date)}`}
          onPress={() => setDates(dates.filter((other) => other !== date))}
        />
      </ListRow>
    );
  }

  return (
    <Section title="Days on the menu">
      <ListCard>
        {dates.map(renderDay)}
        <ListRow icon="add" title="Add a day" onPress={() => setPicking(true)} />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      {picking && (
        <DateSheet
          title="Add a day"
          min={menu.today}
          max={lastDayToPlan(menu.today)}
          whyNot={(date) => (closureOn(menu, date) ? 'Closed' : dates.includes(date) && 'Added')}
          onChange={(date) => setDates([...dates, date])}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
