// Lays pieces down, all lit from the top left however they are turned.
import { glow, moved, polar, shape, tag, times } from './svg.js';

const LIGHT_STEPS = 12;
const STEP = 360 / LIGHT_STEPS;

const shadow = (id, dy, stdDeviation, floodOpacity) =>
  tag(
    'filter',
    { id, x: '-30%', y: '-30%', width: '160%', height: '160%', colorInterpolationFilters: 'sRGB' },
    tag('feDropShadow', { dx: dy / 3, dy, stdDeviation, floodColor: '#16240f', floodOpacity }),
  );

export const LIGHTING = [
  shadow('lifted', 2.5, 2.8, 0.42),
  times(LIGHT_STEPS, (i) =>
    glow(
      {
        id: `light${i}`,
        cx: 0.36,
        cy: 0.32,
        r: 0.78,
        gradientTransform: `rotate(${-i * STEP} .5 .5)`,
      },
      [
        [0, '#ffffff', 0.16],
        [0.5, '#ffffff', 0],
        [0.55, '#4a2000', 0],
        [1, '#4a2000', 0.17],
      ],
    ),
  ),
];

export const lifted = (...children) => tag('g', { filter: 'url(#lifted)' }, children);

const TURNS = {
  any: (degrees, between) => between(0, 360),
  level: (degrees, between) => between(-38, 38),
  along: (degrees, between) => degrees + between(-26, 26),
  across: (degrees, between) => degrees + 90 + between(-14, 14),
};

export function placed({ outline, fill, detail }, { x, y }, turn, scale = 1) {
  const pose = `rotate(${turn}) scale(${scale})`;
  const light = Math.round((turn + 720) / STEP) % LIGHT_STEPS;
  const filled = (paint, opacity = 1) => shape(outline, paint, { fillRule: 'evenodd', opacity });
  return [
    moved(`translate(${x + 0.6} ${y + 1.5}) ${pose}`, filled('#2b1400', 0.24)),
    moved(`translate(${x} ${y}) ${pose}`, filled(fill), detail, filled(`url(#light${light})`)),
  ];
}

export const laid = ({ cut, lie }, spots, between) =>
  spots.map((spot) =>
    placed(cut(between), spot, TURNS[lie](spot.degrees, between), between(0.92, 1.06)),
  );

/** Random spots in a sector, no two closer than `gap`. */
export function spotsIn({ from, to, inner, outer }, gap, between) {
  const area = ((to - from) / 360) * Math.PI * (outer ** 2 - inner ** 2);
  const spots = [];
  times(Math.ceil((14 * area) / gap ** 2), () => {
    const spot = polar(Math.sqrt(between(inner ** 2, outer ** 2)), between(from, to));
    if (spots.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) >= gap)) spots.push(spot);
  });
  return spots;
}

/** One ingredient's wedge of the bowl, in two layers so that nothing shows through. */
export function heap(look, { from, to, radius }, between) {
  const outer = radius - Math.max(look.gap * 0.7, look.lie === 'along' ? 18 : 5);
  const margin = Math.min(look.gap / 5, (to - from) / 4);
  const sector = { from: from + margin, to: to - margin, inner: 14 + look.gap / 2, outer };
  const layer = (gap) => spotsIn(sector, gap, between).sort((a, b) => b.radius - a.radius);
  const reach = outer - look.gap * 0.6;
  const [start, end] = [polar(reach, from), polar(reach, to)];
  const bed = `M0 0L${start.x} ${start.y}A${reach} ${reach} 0 0 1 ${end.x} ${end.y}Z`;
  return {
    bed: shape(bed, look.bed),
    under: lifted(laid(look, layer(look.gap * 0.85), between)),
    over: lifted(laid(look, layer(look.gap * 1.15), between)),
  };
}
