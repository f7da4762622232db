import { MARK } from '../../functions/src/domain/mark.js';
import { THEMES } from '../../utils/theme.js';
import { MAP_PINS } from './mapPins.js';
import { glow, moved, shape, svg, tag } from './svg.js';

const { pageTop: SKY } = THEMES.light.colors;

/** The mark in the middle of the square, `share` of its width. `paint` may recolour each part. */
const mark = (share, paint = (fill) => fill) =>
  moved(
    `translate(50 50) scale(${share}) translate(-50 -50)`,
    MARK.map(({ d, fill }) => shape(d, paint(fill))),
  );

const skyGround = [
  glow({ id: 'sky', cy: 0.4, r: 0.75 }, [
    [0, '#ffffff'],
    [1, SKY],
  ]),
  tag('rect', { width: 100, height: 100, fill: 'url(#sky)' }),
];

const square = (size, ...children) => svg('0 0 100 100', size, children);

// Android masks an adaptive icon to its middle, so there the mark is drawn smaller.
export const ICONS = {
  'assets/icon.png': square(1024, skyGround, mark(0.72)),
  'assets/icon-foreground.png': square(1024, mark(0.52)),
  'assets/icon-monochrome.png': square(
    1024,
    mark(0.52, () => '#ffffff'),
  ),
  'assets/splash.png': square(1024, mark(0.9)),
  'dev/favicon.png': square(96, mark(1)),
  ...MAP_PINS,
};
