import { useId } from 'react';
import { TYPE } from '../../../utils/theme';
import { AREAS, HIGHWAYS, LAKES, PARKS, RIVER, ROADS } from './ahmedabad';

const LIGHT = {
  land: '#edf3f7',
  lane: '#f9fbfd',
  road: '#ffffff',
  kerb: '#d5e1ea',
  highway: '#ffe7b3',
  water: '#a9dbf7',
  park: '#cdedd6',
};
const DARK = {
  land: '#0f2540',
  lane: '#152f4f',
  road: '#27496f',
  kerb: '#0a1b30',
  highway: '#566079',
  water: '#14598a',
  park: '#124339',
};

const RIVER_WIDTH = 0.0034;
const ROAD_NAMES_SCALE = 0.00025;
const GRID_TILT = 14;
const BLOCK_WIDTH = 0.02;
const LANES =
  'M0 14H100M0 47H62M38 66H100M0 86H100M12 0V100M38 14V86M62 0V66M84 14V100M12 30H38M62 36H84M58 86V100';

/** A line that rounds each corner of `points`. */
function curveThrough([first, ...rest]) {
  const bends = rest.map(([x, y], i) => {
    const [nextX, nextY] = rest[i + 1] ?? [x, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${first.join(' ')}${bends.join('')}`;
}

/** `project([lat, lng])` gives `[x, y]`, and `scale` is degrees per point. */
export default function CityDrawing({ project, scale, size, theme }) {
  const id = useId();
  const paint = theme.isDark ? DARK : LIGHT;
  const curves = (lines) => lines.map((line) => curveThrough(line.map(project))).join('');
  const roads = curves(ROADS);
  const highways = curves(Object.values(HIGHWAYS));
  const patches = (places, fill, roundness) =>
    places.map((place) => {
      const [x, y] = project(place);
      const r = place[2] / scale;
      const transform = `translate(${x} ${y}) rotate(${GRID_TILT}) translate(${-r} ${-r})`;
      return (
        <rect
          key={place}
          width={2 * r}
          height={2 * r}
          rx={r * roundness}
          fill={fill}
          transform={transform}
        />
      );
    });
  const namedHighways = scale < ROAD_NAMES_SCALE ? Object.keys(HIGHWAYS).entries() : [];
  // A name that the edge would cut in two is left out.
  const areasInView = Object.entries(AREAS).filter(([, place]) => {
    const [x, y] = project(place);
    return x > 38 && x < size.width - 38 && y > 16 && y < size.height - 8;
  });

  return (
    <g fill="none" strokeLinecap="round" strokeLinejoin="round" fontFamily={TYPE.tag.fontFamily}>
      <pattern
        id={id}
        width={100}
        height={100}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${project(RIVER[0])}) rotate(${GRID_TILT}) scale(${BLOCK_WIDTH / scale / 100})`}
      >
        <path d={LANES} stroke={paint.lane} strokeWidth={2} />
      </pattern>
      <rect width="100%" height="100%" fill={paint.land} />
      <rect width="100%" height="100%" fill={`url(#${id})`} />
      {patches(PARKS, paint.park, 0.35)}
      {patches(LAKES, paint.water, 0.9)}
      <path
        id={`${id}river`}
        d={curves([[...RIVER].reverse()])}
        stroke={paint.water}
        strokeWidth={RIVER_WIDTH / scale}
      />
      <path d={roads} stroke={paint.kerb} strokeWidth={5} />
      <path d={roads} stroke={paint.road} strokeWidth={3.5} />
      <path d={highways} stroke={paint.kerb} strokeWidth={8} />
      {Object.values(HIGHWAYS).map((line, i) => (
        <path key={i} id={`${id}${i}`} d={curves([line])} stroke={paint.highway} strokeWidth={6} />
      ))}
      <g
        fill={theme.colors.soft}
        stroke={paint.land}
        strokeWidth={3}
        paintOrder="stroke"
        textAnchor="middle"
      >
        {[...namedHighways, ['river', 'Sabarmati']].map(([line, name]) => (
          <text key={name} fontSize={9} dy={-7} stroke="none">
            <textPath href={`#${id}${line}`} startOffset={line === 'river' ? '46%' : '52%'}>
              {name}
            </textPath>
          </text>
        ))}
        {areasInView.map(([name, place]) => (
          <text key={name} transform={`translate(${project(place)})`} fontSize={10.5}>
            {name}
          </text>
        ))}
      </g>
    </g>
  );
}
