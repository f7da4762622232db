import { useState } from 'react';
import { bowlsInWords } from '#domain/booking/planWords';
import Notice from '../../components/Notice';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import { useToast } from '../../context/OverlayContext';
import { useEndDrop } from '../../hooks/useDrops';
import { DROP_ENDINGS } from '../../utils/dropEndings';
import BigButton from './BigButton';

const LOOKS = {
  delivered: {
    kind: 'action',
    label: 'Confirm delivered',
    news: (name) => ({ message: `Delivered to ${name}` }),
  },
  failed: {
    kind: 'danger',
    label: 'Mark as failed',
    news: (name) => ({ tone: 'info', message: `${name}'s drop is marked failed` }),
  },
};

/** Asks how a drop ended before sending it, since neither ending can be undone. */
export default function EndDropSheet({ drop, to, onEnded, onClose }) {
  const { question, field, options } = DROP_ENDINGS[to];
  const { kind, label, news } = LOOKS[to];
  const toast = useToast();
  const end = useEndDrop();
  // Nothing is chosen at first: Confirm opens under the thumb, where a double tap would reach it.
  const [choice, setChoice] = useState(null);
  const [unanswered, setUnanswered] = useState(false);

  function onDone() {
    toast(news(drop.firstName));
    onEnded();
  }

  // With no answer it may well have been saved, so the rider is not told that it failed.
  function onProblem({ canRetry }) {
    if (canRetry) setUnanswered(true);
    else onClose();
    return canRetry;
  }

  const footer = (
    <>
      {unanswered && (
        <Notice
          tone="warning"
          icon="cellular"
          message="This may not have been saved. It's safe to send again."
        />
      )}
      <BigButton
        needsConnection
        kind={kind}
        label={unanswered ? 'Send again' : label}
        disabled={!choice}
        busy={end.pending}
        onPress={() => end.run({ to, deliveryId: drop.id, [field]: choice }, { onDone, onProblem })}
      />
    </>
  );

  return (
    <Sheet
      title={question}
      subtitle={`${drop.firstName}, ${bowlsInWords(drop.qty, drop.type)}. This can't be undone.`}
      footer={footer}
      onClose={() => end.pending || onClose()}
    >
      <OptionList label={question} options={options} value={choice} onChange={setChoice} />
    </Sheet>
  );
}
