/** A payment provider that holds each order as pending until it is told the outcome. */
export const createPretendPayments = (store) => ({
  async createOrder({ orderId, amountPaise }) {
    const gatewayOrderId = `order_${orderId}`;
    await store.merge('devOrders', gatewayOrderId, { amountPaise });
    return { gatewayOrderId };
  },

  async checkOrder(gatewayOrderId) {
    const order = await store.get('devOrders', gatewayOrderId);
    if (!order) throw new Error(`No such order: ${gatewayOrderId}`);
    const status = order.status ?? 'pending';
    return { status, amountPaise: status === 'paid' ? order.amountPaise : 0 };
  },

  settle: (orderId, outcome) =>
    store.update('devOrders', `order_${orderId}`, {
      status: outcome === 'paid' ? 'paid' : 'failed',
    }),
});
