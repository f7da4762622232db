import { useState } from 'react';
import { companyForm, couponForm } from '#domain/billing/checkout';
import { quoteOf } from '#domain/billing/pricing';
import { usePayments, useQuote } from '../../../hooks/usePayments';
import { usePurchase } from '../../../hooks/usePurchase';
import { useServerForm } from '../../../hooks/useServerForm';

/** Ties Checkout's coupon and company forms to the purchase of `product`. */
export function useCheckout(product) {
  const { data: payments } = usePayments();
  const [applied, setApplied] = useState(null);
  const [forCompany, setForCompany] = useState(false);
  const [problem, setProblem] = useState(null);
  const quote = applied ?? quoteOf(product, null);
  const purchase = usePurchase(product.id, quote);

  const coupon = useServerForm({
    schema: couponForm,
    defaultValues: { couponCode: '' },
    action: useQuote(product.id),
    onDone: (answer) => setApplied(answer),
  });

  function showProblem({ field, message, quote: newQuote }) {
    if (field === 'couponCode') {
      setApplied(null);
      coupon.setError(field, { message });
    } else {
      if (newQuote?.couponCode) setApplied(newQuote);
      setProblem(message);
    }
    return true;
  }

  const company = useServerForm({
    schema: companyForm,
    defaultValues: { companyName: '', gstin: '' },
    action: purchase.payment,
    onProblem: showProblem,
  });

  return {
    quote,
    purchase,
    problem,
    coupon,
    company,
    forCompany,

    removeCoupon() {
      setApplied(null);
      coupon.reset();
    },

    setForCompany(wanted) {
      const lastClaim = wanted ? payments?.find(({ companyName }) => companyName) : null;
      company.reset({ companyName: lastClaim?.companyName ?? '', gstin: lastClaim?.gstin ?? '' });
      setForCompany(wanted);
    },

    pay() {
      setProblem(null);
      // A code that was typed but never applied would otherwise be lost, at the full price.
      const unapplied = !applied && coupon.getValues('couponCode').trim();
      return unapplied ? coupon.submit() : company.submit();
    },
  };
}
