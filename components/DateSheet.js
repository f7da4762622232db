import DatePicker from './DatePicker';
import Sheet from './Sheet';

/** A DatePicker in a sheet that closes on the pick. */
export default function DateSheet({ title, onChange, onClose, ...picker }) {
  function pick(date) {
    onChange(date);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker {...picker} onChange={pick} />
    </Sheet>
  );
}
