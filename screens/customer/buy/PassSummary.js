import { bowlsInWords } from '#domain/booking/planWords';
import { addDays } from '#domain/calendar';
import { shortDate } from '#domain/wording';
import PassTicket from '../../../components/PassTicket';
import Text from '../../../components/Text';

/** The pass that `product` gives when it is bought on the date `boughtOn`. */
export default function PassSummary({ product, boughtOn }) {
  return (
    <PassTicket type={product.type}>
      <Text type="title">{product.name}</Text>
      <Text type="strong" color={product.type}>
        {bowlsInWords(product.meals, product.type)}
      </Text>
      <Text type="small" color="soft">
        Good till {shortDate(addDays(boughtOn, product.validityDays))}
      </Text>
    </PassTicket>
  );
}
