// Pieces that belong to one fruit or vegetable.
import { oneOf, shine, slice } from './cuts.js';
import { around, disc, moved, oval, polar, shape, stroke, times } from './svg.js';

export const cucumber = slice(24, '#1f7a36', () => [
  disc(22, '#a9dc7c'),
  disc(19.5, '#e2f5c4'),
  around(3, () => shape('M0 -1.5L-10.5 -8Q0 -19 10.5 -8Z', '#bfe496')),
  around(9, () => shape(oval(1.3, 3, 0, -8.5), '#fbfff0')),
]);

export const tomato = slice(17, '#d42a1c', () => [
  disc(15.3, '#f75a42'),
  around(4, () => [
    shape('M0 -3L-7 -9.5Q0 -15.5 7 -9.5Z', '#c0210f'),
    [-22, 0, 22].map((turn) => moved(`rotate(${turn})`, shape(oval(0.9, 1.7, 0, -9), '#ffd873'))),
  ]),
  disc(2.6, '#ff9377'),
]);

export const kiwi = slice(26, '#7d5f2c', (between) => [
  disc(24.6, '#6fb52a'),
  disc(20, '#8dcb3a'),
  disc(14.5, '#b0de5e'),
  around(18, () => stroke('M0 -8V-20', '#dcf3a3', 0.9, 0.7)),
  moved(
    'rotate(10)',
    around(18, () => shape(oval(0.95, 1.9, 0, -between(10, 13.5)), '#1d1a12')),
  ),
  shape(oval(7.5, 6), '#f8fbdc'),
]);

export const banana = slice(20, '#efd588', () => [
  disc(18, '#fff4cb'),
  disc(10.5, '#fae8ab'),
  around(3, () => stroke('M0 0V-8', '#dfbe6e', 1.8)),
  moved(
    'rotate(30)',
    around(6, () => shape(oval(0.8, 1.2, 0, -5), '#8c6733')),
  ),
]);

export const guava = slice(27, '#6fae35', (between) => [
  disc(25, '#e7f2b5'),
  disc(22.5, '#ff9d94'),
  disc(16, '#f8746f'),
  around(11, () => shape(oval(1.3, 1.8, 0, -between(9, 13.5)), '#ffe9bd')),
  around(4, () => shape(oval(1.2, 1.6, 0, -between(3, 6)), '#ffe9bd')),
]);

export const citrus = (rind, pith, flesh) => () => ({
  outline: 'M-31 13A31 31 0 0 1 31 13Q0 17 -31 13Z',
  fill: rind,
  detail: [
    shape('M-28 13A28 28 0 0 1 28 13Q0 17 -28 13Z', pith),
    times(5, (i) =>
      moved(`translate(0 12.5) rotate(${36 * i - 72})`, [
        shape('M0 -3L-6.6 -22.5Q-6 -25.5 0 -25.5Q6 -25.5 6.6 -22.5Z', flesh),
        stroke('M-2 -15L-3 -21M1.5 -13L2.2 -19', pith, 0.9, 0.65),
      ]),
    ),
  ],
});

const BERRY =
  'M0 23C-11 18 -21 0 -18 -11C-15 -21 -5 -20 0 -18C5 -20 15 -21 18 -11C21 0 11 18 0 23Z';
const BERRY_PIPS = '-11,-7 0,-7 11,-7 -6,0 6,0 -10,6 0,7 10,6 -4,14 4,14'.split(' ');

export function strawberry(between) {
  const halved = [
    moved('scale(.84)', shape(BERRY, '#fb5b68')),
    moved('scale(.56 .66)', shape(BERRY, '#ffb4b4')),
    around(10, () => stroke('M0 -6V-12.5', '#ffe3df', 1, 0.8)),
    moved('scale(.22 .52)', shape(BERRY, '#fff4ee')),
  ];
  const whole = [
    BERRY_PIPS.map((at) => moved(`translate(${at})`, shape(oval(0.9, 1.5), '#ffe08a'))),
    shape('M0 -20L-13 -21L-8 -16L-12 -11L-4 -13L0 -8L4 -13L12 -11L8 -16L13 -21Z', '#3c9a3f'),
  ];
  return { outline: BERRY, fill: '#e11d35', detail: between(0, 1) < 0.6 ? halved : whole };
}

export const broccoli = (between) => ({
  outline: `${oval(15)}M-24 -4L-15 -5V5L-24 4Z`,
  fill: '#a5cf6b',
  detail: [
    around(7, () => disc(between(6, 8), '#24702f', { cx: 10.5 })),
    around(5, () => disc(between(5, 6.5), '#348c3b', { cx: 6.5 })),
    disc(5.5, '#46a147'),
    around(24, () => disc(0.9, '#86cd6c', { cx: between(2, 16) })),
  ],
});

export const rajma = (between) => ({
  outline: 'M-12 0C-12 -9 12 -9 12 0C12 7 5 7 2 5Q0 4 -2 5C-5 7 -12 7 -12 0Z',
  fill: between(0, 1) < 0.5 ? '#86261f' : '#9c3528',
  detail: [
    stroke('M-7 -3Q-2 -5.5 3 -4.3', '#ffffff', 1.4, 0.45),
    stroke('M-1.5 3.6H1.5', '#f7dfcd', 1.2),
  ],
});

export const sprout = (between) => ({
  outline: oval(5.2, 4),
  fill: between(0, 1) < 0.5 ? '#5d962c' : '#7fb03c',
  detail: [
    stroke(`M3 0Q12 ${between(-10, 10)} ${between(14, 21)} ${between(-9, 9)}`, '#fffbe3', 2.4),
    shape(oval(2.4, 3.1, 2.4), '#eeeab0'),
    shine(1.4, 0.8, -2, -1.6),
  ],
});

export const walnut = () => ({
  outline:
    'M0 -11C5 -15 11 -10 10 -5C14 -1 12 4 10 5C10 12 3 13 0 10C-3 13 -10 12 -10 5C-12 4 -14 -1 -10 -5C-11 -10 -5 -15 0 -11Z',
  fill: '#c48b4b',
  detail: stroke('M0 -10V9M-4 -8Q-8 -5 -4 -2Q-9 2 -4 6M4 -8Q8 -5 4 -2Q9 2 4 6', '#82501f', 1.3),
});

export const dollop = () => ({
  outline: oval(34, 31),
  fill: '#fffaf0',
  detail: stroke(
    'M-24 6C-26 -22 22 -26 22 -2C22 18 -12 18 -11 0C-10 -10 7 -9 6 0',
    '#eadbbb',
    2.6,
    0.8,
  ),
});

const veins = (colour, width) =>
  stroke(
    'M-26 0H27M-12 0L2 -13M-12 0L2 13M3 0L15 -11M3 0L15 11M15 0L23 -6M15 0L23 6',
    colour,
    width,
    0.7,
  );

export const smoothLeaf = (fills, vein) => (between) => ({
  outline: 'M-30 0C-22 -27 18 -27 35 0C18 27 -22 27 -30 0Z',
  fill: oneOf(between, fills),
  detail: [shape('M-30 0C-22 27 18 27 35 0Z', '#003311', { opacity: 0.13 }), veins(vein, 1.4)],
});

export const frillyLeaf = (fills, vein) => (between) => {
  const frills = times(13, (i) => polar(between(28, 33), (360 * i) / 13));
  const at = ({ x, y }) => `${x} ${y * 0.78}`;
  return {
    outline: `M${at(frills.at(-1))}${frills.map((point) => `A8 8 0 0 1 ${at(point)}`).join('')}Z`,
    fill: oneOf(between, fills),
    detail: [shape(oval(24, 15, -4), vein, { opacity: 0.28 }), veins(vein, 1.6)],
  };
};
