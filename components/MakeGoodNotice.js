import { bowlsInWords } from '#domain/booking/planWords';
import { counted } from '#domain/wording';
import Notice from './Notice';

export const makeGoodLabel = ({ qty }) => `Give back ${counted(qty, 'credit')}`;

export default function MakeGoodNotice({ delivery: { qty, type }, firstName }) {
  return (
    <Notice
      tone="good"
      icon="gift"
      title={`${firstName} gets ${bowlsInWords(qty, type)} free`}
      message="It goes on a make-good pass. This can be done once for a delivery, and can't be undone."
    />
  );
}
