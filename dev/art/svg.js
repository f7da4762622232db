import { createHash } from 'node:crypto';

/** An SVG element. camelCase attributes become kebab-case, bar the few that SVG spells that way. */
export function tag(name, attributes, ...children) {
  const written = Object.entries(attributes).map(([key, value]) => {
    const spelt = /^(viewBox|stdDeviation|gradientTransform)$/.test(key)
      ? key
      : key.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
    return `${spelt}="${value}"`;
  });
  return `<${name} ${written.join(' ')}>${children.flat(Infinity).join('')}</${name}>`;
}

export const svg = (viewBox, size, ...children) =>
  Buffer.from(
    tag(
      'svg',
      { xmlns: 'http://www.w3.org/2000/svg', viewBox, width: size, height: size },
      children,
    ),
  );

export const moved = (transform, ...children) => tag('g', { transform }, children);
export const shape = (d, fill, more) => tag('path', { d, fill, ...more });
export const disc = (r, fill, more) => tag('circle', { r, fill, ...more });
export const stroke = (d, colour, strokeWidth, opacity = 1) =>
  shape(d, 'none', {
    stroke: colour,
    strokeWidth,
    opacity,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });

export const oval = (rx, ry = rx, x = 0, y = 0) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** A radial gradient of `stops`, each `[offset, colour, opacity?]`. */
export const glow = (attributes, stops) =>
  tag(
    'radialGradient',
    attributes,
    stops.map(([offset, stopColor, stopOpacity = 1]) =>
      tag('stop', { offset, stopColor, stopOpacity }),
    ),
  );

export const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

/** `count` copies of a drawing, turned evenly about the centre. */
export const around = (count, draw) =>
  times(count, (i) => moved(`rotate(${(360 * i) / count})`, draw(i)));

export function polar(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.cos(radians), y: radius * Math.sin(radians), degrees, radius };
}

/** Gives `between(low, high)`, whose numbers depend only on `seed`. */
export function chanceFrom(seed) {
  let draws = 0;
  return function between(low, high) {
    const digest = createHash('sha256').update(`${seed}:${draws++}`).digest();
    return low + ((high - low) * digest.readUInt32BE()) / 2 ** 32;
  };
}
