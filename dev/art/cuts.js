// The ways of cutting that several ingredients share. A cut takes `between` and gives one piece:
// its `outline` about the origin, its `fill`, and the `detail` drawn over that.
import { moved, oval, shape, stroke } from './svg.js';

export const oneOf = (between, choices) => choices[Math.floor(between(0, choices.length))];

export const shine = (rx, ry, x, y, opacity = 0.65) =>
  moved(`translate(${x} ${y}) rotate(-35)`, shape(oval(rx, ry), '#ffffff', { opacity }));

export const ball =
  (rx, ry, fills, detail = []) =>
  (between) => ({
    outline: oval(rx, ry),
    fill: oneOf(between, fills),
    detail: [detail, shine(rx * 0.28, ry * 0.16, -rx * 0.36, -ry * 0.42)],
  });

export const seed =
  (length, width, fills, detail = []) =>
  (between) => ({
    outline: `M${length} 0C${length / 3} ${-width} ${-length} ${-width * 1.5} ${-length} 0C${-length} ${width * 1.5} ${length / 3} ${width} ${length} 0Z`,
    fill: oneOf(between, fills),
    detail,
  });

/** A chunk with a lit top and two darker sides. */
export const cube =
  (size, tops, side, detail = []) =>
  (between) => {
    const [w, h] = [size * between(0.85, 1.1), size * between(0.85, 1.1)];
    const r = size * 0.34;
    const outline = `M${r - w} ${-h}H${w - r}Q${w} ${-h} ${w} ${r - h}V${h - r}Q${w} ${h} ${w - r} ${h}H${r - w}Q${-w} ${h} ${-w} ${h - r}V${r - h}Q${-w} ${-h} ${r - w} ${-h}Z`;
    const edge = stroke(
      `M${2.5 - w} ${-h * 0.1}V${r - h + 1}Q${2.5 - w} ${2.5 - h} ${r - w + 1} ${2.5 - h}H${w * 0.2}`,
      '#ffffff',
      1.6,
      0.45,
    );
    const top = [shape(outline, oneOf(between, tops)), detail, edge];
    const inset = -size * 0.14;
    return { outline, fill: side, detail: moved(`translate(${inset} ${inset}) scale(.82)`, top) };
  };

export const shred = (length, width, fills, streak) => (between) => {
  const half = length * between(0.38, 0.55);
  const bend = between(-0.55, 0.55) * half;
  const r = width / 2;
  return {
    outline: `M${-half} ${-r}Q0 ${bend - r} ${half} ${-r}a${r} ${r} 0 0 1 0 ${width}Q0 ${bend + r} ${-half} ${r}a${r} ${r} 0 0 1 0 ${-width}Z`,
    fill: oneOf(between, fills),
    detail: stroke(
      `M${-half} ${-r / 3}Q0 ${bend - r / 3} ${half} ${-r / 3}`,
      streak,
      width / 4,
      0.8,
    ),
  };
};

/** A crescent of flesh with its skin along the back. */
export const crescent =
  (flesh, skins, detail = []) =>
  (between) => ({
    outline: 'M-34 7C-24 -21 24 -21 34 7Q16 11 6 8Q0 5 -6 8Q-16 11 -34 7Z',
    fill: oneOf(between, skins),
    detail: [
      shape('M-32 7C-20 -14.5 20 -14.5 32 7Q16 11 6 8Q0 5 -6 8Q-16 11 -32 7Z', flesh),
      detail,
    ],
  });

export const ring = (radius, width, fills, inner) => (between) => {
  const r = radius * between(0.8, 1.1);
  return {
    outline: oval(r) + oval(r - width),
    fill: oneOf(between, fills),
    detail: stroke(oval(r - width * 0.72), inner, width * 0.5),
  };
};

export const slice = (radius, skin, draw) => (between) => ({
  outline: oval(radius),
  fill: skin,
  detail: draw(between),
});
