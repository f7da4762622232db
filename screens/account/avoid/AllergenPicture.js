import Svg, { Path } from 'react-native-svg';

const disc = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** A pointed oval that runs from `x, y` by `dx, dy`. */
const grain = (x, y, dx, dy) =>
  `M${x} ${y}q${dx / 2 + dy * 0.6} ${dy / 2 - dx * 0.6} ${dx} ${dy}q${-dx / 2 - dy * 0.6} ${-dy / 2 + dx * 0.6} ${-dx} ${-dy}`;

const pairOfGrains = (y) => grain(24, y, -11, -10) + grain(24, y, 11, -10);

// Each is a list of `[colour, ...shapes]` on a 48-point square, from the back to the front.
const DRAWINGS = {
  gluten: [
    ['#a86f1c', 'M23 16h2v30h-2z'],
    ['#e3a93b', pairOfGrains(22), pairOfGrains(40)],
    ['#f2c45e', pairOfGrains(31), grain(24, 16, 0, -14)],
  ],
  milk: [
    ['#8fcdf0', 'M11 4h26l-3 37a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4z'],
    ['#ffffff', 'M14 14q5-3 10 0t10 0l-2.2 26a3 3 0 0 1-3 2.5h-9.6a3 3 0 0 1-3-2.5z'],
    ['#dbeefa', 'M28.5 19h2.5l-1.6 20h-2.4z'],
  ],
  nuts: [
    ['#d9a05b', disc(16, 32, 12), disc(32, 15, 11), 'M14 21l12 13 8-9-11-11z'],
    ['#a86f34', disc(11, 31, 1.4), disc(17, 37, 1.4), disc(18, 29, 1.4), disc(25, 23, 1.4)],
    ['#a86f34', disc(29, 13, 1.4), disc(35, 18, 1.4), disc(36, 10, 1.4)],
  ],
  soy: [
    ['#3f9b4b', grain(3, 45, 42, -42)],
    ['#b5e06f', disc(15.5, 32.5, 5.5), disc(24, 24, 6), disc(32.5, 15.5, 5.5)],
  ],
  sulphites: [
    ['#f08c2e', disc(19, 19, 15)],
    ['#d1691a', grain(13, 26, 12, -14)],
    ['#8a4a6b', grain(19, 42, 19, -4), grain(37, 36, 6, -18)],
  ],
  sesame: [
    ['#dcb878', grain(5, 20, 12, -14), grain(20, 30, 6, -17), grain(25, 38, 18, 4)],
    ['#8a7660', grain(31, 6, 12, 13), grain(6, 28, 11, 15)],
    ['#ecd3a1', grain(29, 30, 16, -5)],
  ],
  mustard: [
    ['#f5c518', disc(21, 10, 7.5), disc(12, 19, 7.5), disc(30, 19, 7.5), disc(21, 28, 7.5)],
    ['#6aa33a', disc(21, 19, 4)],
    ['#94603a', disc(40, 32, 3.5), disc(33, 39, 3.5), disc(42, 42, 3.5)],
  ],
};

export default function AllergenPicture({ allergen, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {DRAWINGS[allergen].map(([fill, ...shapes], i) => (
        <Path key={i} fill={fill} d={shapes.join('')} />
      ))}
    </Svg>
  );
}
