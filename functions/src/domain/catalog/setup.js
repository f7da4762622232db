import { canInvoice } from '../billing/invoiceRecord.js';

const isActive = ({ active }) => active;

/** Which of the things that a kitchen needs, to sell and deliver, it has. */
export const readinessOf = ({ business, serviceArea, slots, products, menuDays, riders }) => ({
  business: canInvoice(business),
  serviceArea: serviceArea?.areas.length > 0,
  slots: slots.some(isActive),
  products: products.some(isActive),
  menu: menuDays.some(({ itemIds }) => itemIds.length > 0),
  rider: riders.length > 0,
});
