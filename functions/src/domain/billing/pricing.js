const discountOf = (pricePaise, { kind, value }) =>
  Math.min(pricePaise, kind === 'percent' ? Math.floor((pricePaise * value) / 100) : value);

/** What a product costs with `coupon`, which may be null. */
export function quoteOf({ pricePaise }, coupon) {
  const discountPaise = coupon ? discountOf(pricePaise, coupon) : 0;
  return {
    couponCode: coupon?.code ?? null,
    discountPaise,
    amountPaise: pricePaise - discountPaise,
  };
}

const exactPerBowl = ({ pricePaise, meals }) => pricePaise / meals;

/** To the nearest rupee, for comparing passes. */
export const perBowlPaise = (product) => Math.round(exactPerBowl(product) / 100) * 100;

/** The whole percent that a bowl costs less than on the dearest of `products`, never rounded up. */
export function savingPercent(product, products) {
  const dearest = products.reduce((a, b) => (exactPerBowl(b) > exactPerBowl(a) ? b : a), product);
  const atDearest = dearest.pricePaise * product.meals;
  const saved = atDearest - product.pricePaise * dearest.meals;
  return saved > 0 ? Math.floor((100 * saved) / atDearest) : 0;
}
