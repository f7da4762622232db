import { useState } from 'react';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import Button from '../../../components/Button';
import OptionList from '../../../components/OptionList';
import Sheet from '../../../components/Sheet';
import { DROP_ENDINGS } from '../../../utils/dropEndings';
import { STEPS, whoseInWords } from './steps';

const withCreditFate = (option) => ({
  ...option,
  detail: FAIL_REASONS[option.value].ours ? 'Our fault: made good' : 'Credits stay spent',
});

export default function EndSheet({ to, orders, work }) {
  const { question, field, options } = DROP_ENDINGS[to];
  const failed = to === 'failed';
  const [answer, setAnswer] = useState(failed ? null : 'desk');
  return (
    <Sheet
      title={question}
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
      <OptionList
        label={question}
        options={failed ? options.map(withCreditFate) : options}
        value={answer}
        onChange={setAnswer}
      />
    </Sheet>
  );
}
