// How each ingredient shows in a bowl. Oil and honey leave nothing to draw.
import { ball, crescent, cube, ring, seed, shred } from './cuts.js';
import * as produce from './produce.js';
import { disc, oval, shape, stroke } from './svg.js';

/**
 * Pieces `gap` apart on a `bed` of their own colour. They lie 'any' way, 'level' (lit from one
 * side), 'along' the bowl's radius or 'across' it. As a topping there are `perGram` of them.
 */
const pieces = (cut, gap, bed, lie = 'any', perGram = 1) => ({ cut, gap, bed, lie, perGram });
const cubes = (size, tops, side, detail) =>
  pieces(cube(size, tops, side, detail), size * 1.6, side, 'level');
const balls = (rx, ry, fills, bed, detail) =>
  pieces(ball(rx, ry, fills, detail), (rx + ry) * 0.7, bed, 'level', 1.8);
const strips = (fills, streak, bed) => pieces(shred(46, 8.5, fills, streak), 11, bed, 'along');
const fan = (flesh, skins, bed, detail) =>
  pieces(crescent(flesh, skins, detail), 19, bed, 'across');
const sprinkle = (cut, perGram) => ({ cut, perGram, lie: 'any' });

const GRILL_MARKS = stroke('M-10 -2L-2 -10M-8 8L8 -8M2 10L10 2', '#94491a', 2.6, 0.8);
const FIBRES = stroke('M-7 -7L-5 8M0 -8V8M7 -7L5 8', '#fff7c2', 1.2, 0.8);
const CRUMBS = shape(oval(1, 1, -3, 2) + oval(1.2, 0.8, 4, -3) + oval(0.8, 0.8, 3, 5), '#ddd3b8');
const PIP = shape(oval(2.8, 1.4, 0, 2.6), '#5b3415');
const BLACK_EYE = [shape(oval(3.6, 2.4, 0, 3), '#2b1d17'), shape(oval(1.5, 0.8, 0, 3), '#fff6e2')];
const CREASE = stroke('M1 -6Q5 0 1 6', '#b98a48', 1, 0.7);

export const LOOKS = {
  Lettuce: { leaf: produce.frillyLeaf(['#7cc242', '#62b238', '#93cf4f', '#3f9a3a'], '#e4f7b8') },
  Spinach: { leaf: produce.smoothLeaf(['#23803a', '#2f9443', '#4aa845'], '#a9dd96') },

  Mint: { sprig: produce.smoothLeaf(['#1fa055', '#2fb565'], '#b5f0c6') },
  Coriander: { sprig: produce.frillyLeaf(['#24913c', '#35a548'], '#a9e59d') },
  'Lemon juice': { wedge: produce.citrus('#f2cb13', '#fffce6', '#fbe96c') },

  Curd: { sauce: '#cde9ae' },
  Mustard: { sauce: '#ebb721' },
  Tahini: { sauce: '#e9d0a0' },
  Tamarind: { sauce: '#7a3116' },

  Avocado: fan('#dcea8c', ['#4f8f2a', '#66a532'], '#7fa63c'),
  Beetroot: cubes(13, ['#a3164f', '#b92260'], '#6d0c36'),
  Broccoli: pieces(produce.broccoli, 25, '#1a5424', 'along'),
  Carrot: pieces(
    shred(46, 4.4, ['#f97f16', '#ff942e', '#ee6f0c'], '#ffc178'),
    6.5,
    '#c9550a',
    'along',
  ),
  Cucumber: pieces(produce.cucumber, 26, '#4d8f3c'),
  'Green capsicum': strips(['#2c9235', '#3fa63d'], '#b4e58c', '#1b6526'),
  Onion: pieces(ring(19, 5.5, ['#9b2f7f', '#b2458f'], '#fbe9f6'), 13, '#c78ab8'),
  Potato: cubes(14, ['#fbe7a8', '#f8df94'], '#dcb75f', CRUMBS),
  'Red cabbage': pieces(
    shred(48, 5.2, ['#7b2a9b', '#933bb0', '#662083'], '#e6c4f2'),
    7,
    '#45135c',
    'along',
  ),
  'Red capsicum': strips(['#e0261c', '#f03c26'], '#ff9d7e', '#a1150f'),
  'Sweet corn': pieces(cube(6, ['#ffd935', '#ffe260'], '#efb310'), 9, '#cf920a', 'level'),
  'Sweet potato': cubes(15, ['#f9a23c', '#f7b04f'], '#cf6f1d', GRILL_MARKS),
  Tomato: pieces(produce.tomato, 22, '#a51a10'),
  'Yellow capsicum': strips(['#fbc412', '#ffd332'], '#fff2a6', '#d19705'),

  'Black-eyed peas': balls(9, 6.4, ['#f3e3c1', '#ead5ab'], '#b09566', BLACK_EYE),
  Chickpeas: balls(9.4, 8.6, ['#ecc483', '#e2b46c', '#f1cf95'], '#a97835', CREASE),
  'Green peas': balls(7, 7, ['#6cba38', '#82ca45'], '#377a1e'),
  Moong: balls(5.6, 4.2, ['#6f8f2b', '#86a338', '#9aae48'], '#475f19'),
  'Moong sprouts': pieces(produce.sprout, 8.5, '#8fa654'),
  Rajma: pieces(produce.rajma, 12, '#4d120f'),
  Tofu: cubes(15, ['#fbe2b0', '#f8d391'], '#dc9c4b', GRILL_MARKS),

  'Broken wheat': pieces(seed(4.4, 3, ['#e6c48a', '#d8ad69', '#f2d9aa']), 4.4, '#b88d4e'),
  Millet: balls(3, 3, ['#f7e29c', '#efd27c', '#fbefc2'], '#cfae58'),
  Oats: pieces(
    seed(8, 5.4, ['#ecd7ab', '#dfc28c'], stroke('M-5 0H4', '#b9965a', 0.9)),
    8,
    '#b4925a',
  ),
  Quinoa: balls(3.2, 3, ['#f3e4bf', '#e9d4a2', '#f8eed6', '#f3e4bf', '#b56a45'], '#c4aa76'),

  Feta: cubes(12, ['#fffef8', '#fdf9ea'], '#e6dcc0', CRUMBS),
  'Hung curd': pieces(produce.dollop, 42, '#f6ecd6', 'level'),

  Apple: fan('#fff5d3', ['#d6202c', '#e8412f'], '#dcb877', PIP),
  Banana: pieces(produce.banana, 25, '#d6b765'),
  'Black grapes': balls(15, 12.5, ['#4c2a6e', '#5e3682', '#41215c'], '#241036'),
  Blueberries: balls(
    10,
    10,
    ['#3d4f9e', '#4b62b3'],
    '#1c2558',
    disc(2.6, '#1f2858', { cx: 2, cy: 2 }),
  ),
  Chikoo: fan('#d99a58', ['#8a5d36', '#7b5130'], '#8f5c2c', shape(oval(8, 2.2, 0, 3), '#2a180d')),
  'Green grapes': balls(15.5, 12, ['#acd651', '#bde06a', '#9ccb45'], '#618f26'),
  Guava: pieces(produce.guava, 32, '#5d8f34'),
  Kiwi: pieces(produce.kiwi, 31, '#4a7a1d'),
  Mango: cubes(16, ['#ffbb22', '#ffc93c'], '#f0930b'),
  Muskmelon: fan('#ffb566', ['#9cc86a', '#b3d47c'], '#dc8542'),
  Orange: pieces(produce.citrus('#f57c0b', '#fff0d2', '#ffa022'), 24, '#d96d0a', 'across'),
  Papaya: cubes(15, ['#ff8a3f', '#ff9a52'], '#e5621d'),
  Peach: fan('#ffc95e', ['#ef5b3b', '#e2453d'], '#dd8a35'),
  Pear: fan('#fbf9dc', ['#9dbf3b', '#b7c947'], '#c4c67e', PIP),
  Pineapple: cubes(15, ['#ffe25c', '#ffe978'], '#edbd24', FIBRES),
  Plum: fan(
    '#f9a94a',
    ['#64163f', '#7d1c47'],
    '#7f2a37',
    stroke('M-12 6Q0 0 12 6', '#d8473b', 3, 0.6),
  ),
  Pomegranate: balls(6, 4.8, ['#d3123a', '#e82a4d', '#b80d31'], '#730720'),
  Strawberry: pieces(produce.strawberry, 27, '#a11226'),
  Watermelon: cubes(
    17,
    ['#fb5462', '#ff6872'],
    '#d92e45',
    shape(oval(1.4, 2.4, 4, 3) + oval(1.4, 2.4, -5, -2), '#33161a'),
  ),

  Almonds: sprinkle(
    seed(12, 7, ['#b06a30', '#bf7a3c'], stroke('M-8 -2L6 -1M-8 2L6 1', '#834718', 0.8)),
    1,
  ),
  'Black olives': sprinkle(ring(10, 5.6, ['#2a2230'], '#51445a'), 0.5),
  'Chia seeds': sprinkle(seed(1.6, 1.2, ['#2d2a2a', '#57504b']), 20),
  Coconut: sprinkle(shred(14, 2.6, ['#fffefa'], '#ffffff'), 4),
  Raisins: sprinkle(
    seed(7, 5, ['#c98a1e', '#b8741a'], stroke('M-4 -1Q0 -3 3 0M-4 2H1', '#8a5210', 0.8)),
    1.3,
  ),
  Peanuts: sprinkle(ball(7.5, 5, ['#e3ad68', '#d69a52'], stroke('M-6 0H6', '#a86d2c', 0.8)), 1),
  Pistachios: sprinkle(
    seed(7, 3.8, ['#9cc147', '#b5cf5c'], stroke('M-5 2Q0 3.5 4 1', '#8a4a5c', 1.2)),
    3,
  ),
  'Pumpkin seeds': sprinkle(seed(6.5, 3.8, ['#5b7b35', '#708f41']), 2.4),
  'Sesame seeds': sprinkle(seed(2.6, 1.6, ['#fff6dc', '#f6e3b4']), 22),
  Walnuts: sprinkle(produce.walnut, 0.6),
};
