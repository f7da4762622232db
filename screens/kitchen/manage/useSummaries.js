import { couponStateOf } from '#domain/billing/couponTerms';
import { canInvoice } from '#domain/billing/invoiceRecord';
import { STAFF_ROLES } from '#domain/accounts/staff';
import { counted, moment, relativeDate, rupees, timeRange } from '#domain/wording';
import { useCoupons } from '../../../hooks/useCoupons';
import { useMenuItems } from '../../../hooks/useMenu';
import { useNow, useToday } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useProducts } from '../../../hooks/useProducts';
import { useOpenReports } from '../../../hooks/useReports';
import { usePaymentReviews } from '../../../hooks/useSales';
import { useKitchenFigures, useSettings } from '../../../hooks/useSettings';
import { useClosedDays, useSlots } from '../../../hooks/useSlots';
import { useStaff, useStaffActions } from '../../../hooks/useStaff';

const calm = (line) => ({ line });
const urgent = (line) => ({ line, urgent: true });
const unbroken = (words) => words.replaceAll(' ', '\u00a0').replace('–', '–\u2060');

const waiting = (none) => (list) =>
  list.length ? urgent(`${list.length} waiting for you`) : calm(none);

function productsLine(onSale) {
  if (!onSale.length) return urgent('Nothing on sale');
  const cheapest = Math.min(...onSale.map(({ pricePaise }) => pricePaise));
  return calm(`${onSale.length} on sale, ${unbroken(`from ${rupees(cheapest)}`)}`);
}

function slotsLine(slots) {
  const offered = slots.filter(({ active }) => active);
  if (!offered.length) return urgent('None on offer');
  if (slots.some(({ movingToId }) => movingToId)) return urgent('A move to finish');
  const end = offered
    .map((slot) => slot.end)
    .sort()
    .at(-1);
  const hours = timeRange({ start: offered[0].start, end });
  return calm(`${counted(offered.length, 'slot')}, ${unbroken(hours)}`);
}

function couponsLine(coupons, today) {
  const live = coupons.filter((coupon) => couponStateOf(coupon, today) === 'live');
  return calm(`${live.length || 'None'} running`);
}

function closedLine(closedDays, today) {
  const next = closedDays.find(({ date }) => date >= today);
  return calm(next ? `${relativeDate(next.date, today)}: ${next.reason}` : 'None coming up');
}

const areaLine = (serviceArea) =>
  serviceArea?.areas.length
    ? calm(counted(serviceArea.areas.length, 'pincode'))
    : urgent('No pincodes yet');

const businessLine = (business) =>
  canInvoice(business) ? calm(`GSTIN ${business.gstin}`) : urgent('Needed before you can sell');

const staffLine = (staff) =>
  calm(
    Object.entries(STAFF_ROLES)
      .map(([role, { title }]) =>
        counted(staff.filter((one) => one.role === role).length, title.toLowerCase()),
      )
      .join(', '),
  );

/** By route: `{ line, urgent? }` on how it stands now, or undefined while that loads. */
export function useSummaries() {
  const [now, today, online] = [useNow(), useToday(), useOnline()];
  const figures = useKitchenFigures();

  function told({ data, isError }, lineOf) {
    if (data !== undefined) return lineOf(data, today);
    if (!online) return calm('Needs a connection');
    return isError ? calm("This didn't load") : undefined;
  }

  // The sales summary is a headline, where an error message would be out of proportion.
  const areFiguresUnavailable = !figures.data && (figures.isError || !online);

  return {
    Sales: areFiguresUnavailable
      ? calm('Your sales')
      : told(figures, ({ soldThisMonth }) =>
          calm(soldThisMonth ? `${counted(soldThisMonth, 'pass', 'passes')} sold` : 'No sales yet'),
        ),
    Products: told(useProducts(), productsLine),
    Slots: told(useSlots(), slotsLine),
    Coupons: told(useCoupons(), couponsLine),
    ServiceArea: told(useSettings('serviceArea'), areaLine),
    Customers: told(figures, ({ customers }) => calm(`${customers} signed up`)),
    Reports: told(useOpenReports(), waiting('All answered')),
    PaymentReviews: told(usePaymentReviews(), waiting('All settled')),
    Announcements: told(figures, ({ takingOffers }) =>
      calm(
        takingOffers ? `Reaches ${counted(takingOffers, 'customer')}` : 'Nobody has opted in yet',
      ),
    ),
    DishForm: told(useMenuItems(), (items) =>
      calm(`${counted(items.length, 'dish', 'dishes')} so far`),
    ),
    ClosedDays: told(useClosedDays(), closedLine),
    Business: told(useSettings('business'), businessLine),
    Staff: told(useStaff(), staffLine),
    StaffActivity: told(useStaffActions(), ([last]) =>
      calm(last ? `Latest: ${moment(last.at, now)}` : 'Nothing yet'),
    ),
  };
}
