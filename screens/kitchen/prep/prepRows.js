import { areasOf, slotsOf } from '#domain/fulfilment/prep';

function buildingRows(building) {
  const { orders } = building;
  return [
    { kind: 'building', id: `building ${orders[0].id}`, ...building },
    ...orders.map((order) => ({
      kind: 'order',
      id: order.id,
      orders: [order],
      isLast: order === orders.at(-1),
    })),
  ];
}

const areaRows = (area) => [
  { kind: 'area', id: `area ${area.orders[0].id}`, ...area },
  ...area.buildings.flatMap(buildingRows),
];

/** Slots, areas, buildings and orders as one flat list, each row with the `orders` it stands for. */
export const prepRows = (orders) =>
  slotsOf(orders).flatMap((slot) => [
    { ...slot, kind: 'slot', id: `slot ${slot.id}` },
    ...areasOf(slot.orders).flatMap(areaRows),
  ]);
