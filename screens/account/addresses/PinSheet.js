import { useState } from 'react';
import { isInCity } from '#domain/city';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import PinMap from '../../../components/PinMap';
import Sheet from '../../../components/Sheet';

export default function PinSheet({ pin, frame, onChange, onClose }) {
  const [draft, setDraft] = useState(pin);
  const tooFar = draft && !isInCity(draft);

  function keep() {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      title="Pin your building"
      subtitle="Tap the map at its entrance."
      onClose={onClose}
      footer={<Button label="Use this spot" disabled={!draft || tooFar} onPress={keep} />}
    >
      <PinMap
        label="Map of Ahmedabad"
        height={380}
        pins={draft ? [{ kind: 'desk', ...draft }] : []}
        frame={frame}
        onPlace={setDraft}
      />
      <FieldError message={tooFar && 'That spot is outside Ahmedabad'} />
    </Sheet>
  );
}
