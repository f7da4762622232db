import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { riderNoteInput } from '#domain/booking/inputs';
import Button from './Button';
import ListRow from './ListRow';
import RiderNoteField from './RiderNoteField';
import Sheet from './Sheet';

export default function RiderNoteRow({ value, onChange }) {
  const [open, setOpen] = useState(false);
  const form = useForm({ resolver: valibotResolver(riderNoteInput), values: { riderNote: value } });
  // However the sheet is closed, what was typed is kept.
  const submit = form.handleSubmit(({ riderNote }) => {
    onChange(riderNote);
    setOpen(false);
  });

  return (
    <>
      <ListRow title="Rider note" value={value ?? 'Add a note'} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title="Help the rider find you"
          onClose={submit}
          footer={<Button label="Done" onPress={submit} />}
        >
          <RiderNoteField autoFocus form={{ ...form, submit }} />
        </Sheet>
      )}
    </>
  );
}
