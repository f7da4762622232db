import { useState } from 'react';
import { firstOpenDate, slotOf } from '#domain/booking/places';
import { dateProblem } from '#domain/booking/suggestions';
import { dateOf, laterOf, mondayOf } from '#domain/calendar';
import { namedDate } from '#domain/wording';
import DateSheet from '../../../components/DateSheet';
import ListRow from '../../../components/ListRow';

export default function StartRow({ world, slotId, running, value, onChange }) {
  const [open, setOpen] = useState(false);
  const today = dateOf(world.now);
  const slot = slotOf(world, slotId);
  const firstOpen = slot ? firstOpenDate(slot, world.now) : today;
  const earliest = laterOf(firstOpen, mondayOf(firstOpen));
  const started = running && value <= today;
  const start = running ? value : laterOf(value, earliest);

  return (
    <>
      <ListRow
        title={started ? 'Started' : 'Start'}
        value={namedDate(start, today)}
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
