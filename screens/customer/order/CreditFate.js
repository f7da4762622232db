import { isForfeited } from '#domain/booking/book';
import { creditFateInWords } from '#domain/booking/words';
import Notice from '../../../components/Notice';

function lookOf(delivery) {
  const { status, madeGoodAt } = delivery;
  if (madeGoodAt) {
    return { tone: 'good', icon: 'gift', message: "We're sorry. The pass is in your Wallet." };
  }
  if (isForfeited(delivery)) {
    return { tone: 'warning', message: 'The kitchen had already counted this order.' };
  }
  return status === 'failed'
    ? { tone: 'warning', message: 'The order was made and taken out to you.' }
    : { tone: 'good', icon: 'arrow-undo-circle', message: 'This order cost you nothing.' };
}

/** What became of the credits, when they didn't simply pay for a bowl. */
export default function CreditFate({ delivery }) {
  const fate = creditFateInWords(delivery);
  return fate && <Notice title={fate} {...lookOf(delivery)} />;
}
