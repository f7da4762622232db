import { heap, laid, lifted, LIGHTING, placed, spotsIn } from './heap.js';
import { LOOKS } from './looks.js';
import { chanceFrom, disc, glow, polar, stroke, svg, tag, times } from './svg.js';

const HALF = 200;
const PLATE = 188;

const PAINTS = [
  glow({ id: 'cast' }, [
    [0.88, '#0c2340', 0.42],
    [0.95, '#0c2340', 0.14],
    [1, '#0c2340', 0],
  ]),
  glow({ id: 'rim', cx: 0.4, cy: 0.35, r: 0.7 }, [
    [0.7, '#ffffff'],
    [1, '#edf1f6'],
  ]),
  glow({ id: 'well', cx: 0.52, cy: 0.53 }, [
    [0.7, '#c9d2de'],
    [0.93, '#f1f4f8'],
    [1, '#dfe5ed'],
  ]),
];

// The shadow ends inside the square's own circle, so a round crop cuts nothing off.
const plate = () => [
  disc(HALF - 4, 'url(#cast)', { cy: 4 }),
  disc(PLATE, 'url(#rim)', { cy: -1 }),
  disc(PLATE - 13, 'url(#well)', { cy: -1 }),
];

const leafRing = ({ leaf }, between) =>
  [143, 126].map((radius, row) =>
    lifted(
      times(19, (i) => {
        const spot = polar(radius + between(-4, 3), ((i + row / 2) * 360) / 19 + between(-3, 3));
        return placed(leaf(between), spot, spot.degrees + between(-24, 24), between(0.88, 1.04));
      }),
    ),
  );

function wedges(parts, radius, between) {
  // A heavier heap is also deeper, so its wedge widens more slowly than its weight.
  const spreadOf = ({ grams }) => grams ** 0.65;
  const whole = parts.reduce((sum, part) => sum + spreadOf(part), 0);
  let to = between(185, 235);
  const heaps = parts
    .map((part) => {
      const from = to;
      to += (360 * spreadOf(part)) / whole;
      return { gap: part.gap, ...heap(part, { from, to, radius }, between) };
    })
    .sort((a, b) => a.gap - b.gap);
  return ['bed', 'under', 'over'].map((layer) => heaps.map((each) => each[layer]));
}

function topping(part, between) {
  const count = Math.round(part.grams * part.perGram);
  const spots = spotsIn(
    { from: 0, to: 360, inner: 26, outer: 112 },
    110 / Math.sqrt(count),
    between,
  );
  return lifted(laid(part, spots.slice(0, count), between));
}

const saucePot = ({ sauce }) =>
  lifted(
    disc(31, '#ffffff'),
    disc(26.5, '#d9e0e9'),
    disc(25, sauce, { cy: 0.8 }),
    stroke('M-15 4C-16 -14 14 -16 14 -1C14 11 -6 11 -6 1', '#ffffff', 2.4, 0.4),
  );

const lemon = ({ wedge }, between) =>
  lifted(placed(wedge(between), polar(4, 270), between(-50, 50), 0.95));

function sprig(part, reach, between) {
  const first = between(0, 360);
  return lifted(
    times(reach ? 2 : 4, (i) => {
      const spot = polar(reach + 15, first + i * (reach ? 42 : 90) + between(-10, 10));
      return placed(part.sprig(between), spot, spot.degrees, i % 2 ? 0.42 : 0.55);
    }),
  );
}

const partsOf = (gramsByName) =>
  Object.entries(gramsByName).map(([name, grams]) => ({ ...LOOKS[name], grams }));

/** A recipe's bowl from above, as a square SVG. The same recipe always gives the same picture. */
export function drawBowl({ name, base, finish }, size) {
  const between = chanceFrom(name);
  const having = (key, from = { ...base, ...finish }) => partsOf(from).filter((part) => part[key]);
  const leaves = having('leaf');
  const [centrepiece = ''] = [
    ...having('sauce').map(saucePot),
    ...having('wedge').map((part) => lemon(part, between)),
  ];
  return svg(
    `${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`,
    size,
    tag('defs', {}, PAINTS, LIGHTING),
    plate(),
    leaves.map((part) => leafRing(part, between)),
    wedges(having('cut', base), leaves.length ? 142 : 163, between),
    having('cut', finish).map((part) => topping(part, between)),
    having('sprig').map((part) => sprig(part, centrepiece ? 20 : 0, between)),
    centrepiece,
  );
}
