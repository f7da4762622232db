const ICON_GROUPS = [
  { name: 'clipboard', tone: 'warning', actions: ['moveOrders'] },
  { name: 'bicycle', tone: 'info', actions: ['assignRider'] },
  { name: 'close', tone: 'danger', actions: ['cancelOrders'] },
  { name: 'leaf', tone: 'salad', actions: ['planDish', 'copyWeek', 'saveDish', 'deleteDish'] },
  { name: 'camera', tone: 'salad', actions: ['uploadPhoto'] },
  { name: 'nutrition', tone: 'fruit', actions: ['saveFruitFact', 'deleteFruitFact'] },
  { name: 'calendar', tone: 'warning', actions: ['closeDay', 'reopenDay'] },
  { name: 'ticket', tone: 'salad', actions: ['saveProduct', 'extendPass'] },
  { name: 'time', tone: 'info', actions: ['saveSlot', 'retireSlot', 'restoreSlot'] },
  { name: 'pricetag', tone: 'fruit', actions: ['saveCoupon', 'endCoupon'] },
  { name: 'map', tone: 'salad', actions: ['addPincodes', 'removePincodes'] },
  { name: 'business', tone: 'info', actions: ['saveBusiness'] },
  { name: 'chatbubble-ellipses', tone: 'warning', actions: ['answerReport'] },
  { name: 'gift', tone: 'good', actions: ['makeDeliveryGood'] },
  { name: 'card', tone: 'warning', actions: ['voidPass', 'settlePaymentReview'] },
  { name: 'megaphone', tone: 'fruit', actions: ['sendAnnouncement'] },
];
const DEFAULT_ICON = { name: 'people', tone: 'info' };

/** Returns the IconDisc props for the `action` of a staff log entry. */
export function getStaffActionIcon(action) {
  const { name, tone } =
    ICON_GROUPS.find(({ actions }) => actions.includes(action)) ?? DEFAULT_ICON;
  return { name, tone };
}
