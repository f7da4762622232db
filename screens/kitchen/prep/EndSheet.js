import { useState } from 'react';
import { FAIL_REASONS } from '#domain/failReasons';
import { DELIVERED_TO } from '#domain/statusPath';
import Button from '../../../components/Button';
import OptionList from '../../../components/OptionList';
import Sheet from '../../../components/Sheet';
import { STEPS, whoseInWords } from './steps';

const QUESTIONS = {
  delivered: {
    title: 'Where was it left?',
    field: 'deliveredTo',
    usual: 'desk',
    options: Object.entries(DELIVERED_TO).map(([value, { label }]) => ({ value, title: label })),
  },
  failed: {
    title: 'What went wrong?',
    field: 'failReason',
    options: Object.entries(FAIL_REASONS).map(([value, { label, ours }]) => ({
      value,
      title: label,
      detail: ours ? 'Our fault: the credits come back' : 'The credits stay spent',
    })),
  },
};

export default function EndSheet({ to, orders, work }) {
  const { title, field, usual, options } = QUESTIONS[to];
  const [answer, setAnswer] = useState(usual);
  return (
    <Sheet
      title={title}
      subtitle={`${whoseInWords(orders)}. This can't be undone.`}
      onClose={work.close}
      footer={
        <Button
          needsConnection
          disabled={!answer}
          busy={work.moving}
          label={STEPS[to].label}
          onPress={() => work.move({ to, orders, [field]: answer })}
        />
      }
    >
      <OptionList label={title} options={options} value={answer} onChange={setAnswer} />
    </Sheet>
  );
}
