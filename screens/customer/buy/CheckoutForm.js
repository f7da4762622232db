import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AddPhoneSheet from '../../../components/AddPhoneSheet';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import BookingOutlook from './BookingOutlook';
import CompanyFields from './CompanyFields';
import CouponField from './CouponField';
import PassPromises from './PassPromises';
import PassSummary from './PassSummary';
import PayBar from './PayBar';
import PriceLines from './PriceLines';
import RecentOrderNotice from './RecentOrderNotice';
import { useCheckout } from './useCheckout';

const BUYING = ['BuyPass', 'Checkout'];

export default function CheckoutForm({ product, gstPercent, book, world }) {
  const navigation = useNavigation();
  const today = useToday();
  const { phone } = useProfile();
  const [addingPhone, setAddingPhone] = useState(false);
  const { quote, purchase, ...checkout } = useCheckout(product);
  const locked = purchase.payment.pending || purchase.setback === 'unconfirmed';

  useEffect(() => {
    if (!purchase.paidOrderId) return;
    // The buying screens leave the stack, so Back can never land on a second payment.
    const state = navigation.getState();
    const before = state.routes.filter(({ name }) => !BUYING.includes(name));
    const receipt = { name: 'Receipt', params: { orderId: purchase.paidOrderId } };
    navigation.reset({ ...state, index: before.length, routes: [...before, receipt] });
  }, [navigation, purchase.paidOrderId]);

  const footer = (
    <PayBar
      purchase={purchase}
      amountPaise={quote.amountPaise}
      problem={checkout.problem}
      onPay={phone ? checkout.pay : () => setAddingPhone(true)}
    />
  );

  return (
    <Screen title="Checkout" footer={footer}>
      {!purchase.hasTried && <RecentOrderNotice productId={product.id} />}
      <PassSummary product={product} boughtOn={today} />
      <BookingOutlook book={book} world={world} product={product} />
      {!phone && (
        <Notice
          icon="call"
          message="We'll ask for your mobile number before you pay, so your rider can reach you."
        />
      )}
      <CouponField
        form={checkout.coupon}
        quote={quote}
        locked={locked}
        onRemove={checkout.removeCoupon}
      />
      <PriceLines product={product} quote={quote} totalLabel="Total" gstPercent={gstPercent} />
      <CompanyFields
        form={checkout.company}
        wanted={checkout.forCompany}
        locked={locked}
        onWantedChange={checkout.setForCompany}
      />
      <PassPromises />
      {addingPhone && <AddPhoneSheet onClose={() => setAddingPhone(false)} onDone={checkout.pay} />}
    </Screen>
  );
}
