import { Refusal } from '#domain/refusal';

/** Stands where a vendor's sheet goes, so that until one is plugged in paying fails closed. */
export async function unpluggedSheet() {
  throw new Refusal('not-set-up', "Payments aren't set up yet");
}

/**
 * The app's PaymentGateway. `openSheet(order)` shows the vendor's payment sheet and resolves with
 * 'paid', 'failed' or 'cancelled'. That is only a hint: `confirm` has the server's word.
 */
export const createPaymentGateway = (payments, openSheet) => ({
  createOrder: (productId, couponCode, details) =>
    payments.createOrder({ ...details, productId, couponCode }),
  openSheet,
  confirm: (orderId, { gaveUp = false } = {}) => payments.confirm({ orderId, gaveUp }),
});
