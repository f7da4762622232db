import { useState } from 'react';
import { dateProblem, getEarliestStartDate } from '#domain/booking/suggestions';
import { dateOf, laterOf } from '#domain/calendar';
import { namedDate } from '#domain/wording';
import DateSheet from '../../../components/DateSheet';
import ListRow from '../../../components/ListRow';

export default function StartRow({ world, slotId, running, value, onChange }) {
  const [open, setOpen] = useState(false);
  const today = dateOf(world.now);
  const earliest = getEarliestStartDate(world, slotId);
  const started = running && value <= today;

  return (
    <>
      <ListRow
        title={started ? 'Started' : 'Start'}
        value={namedDate(value, today)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet
          title={started ? 'Start again from' : 'Start from'}
          value={laterOf(value, earliest)}
          min={earliest}
          whyNot={(date) => dateProblem(world, date) === 'closed' && 'Closed'}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
