import { counted, dayAndMonth, rupees } from '#domain/wording';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import Section from '../../../components/Section';

const UNITS = [
  [10_000_000, 'L'],
  [100_000, 'k'],
  [100, ''],
];

/** "₹995", "₹18k", "₹2.4L": short enough to stand over a bar. */
function roughly(paise) {
  const [size, mark] = UNITS.find(([least]) => paise >= least) ?? UNITS.at(-1);
  return `₹${Number((paise / size).toPrecision(mark ? 2 : 3))}${mark}`;
}

function barOf({ from, to, count, totalPaise }) {
  const ends = [...new Set([from, to])];
  return {
    key: from,
    value: totalPaise,
    caption: ends.map((date) => Number(date.slice(8))).join('–'),
    figure: count ? roughly(totalPaise) : '',
    spoken: `${ends.map(dayAndMonth).join(' to ')}: ${counted(count, 'pass', 'passes')}, ${rupees(totalPaise)}`,
  };
}

export default function SalesChart({ periods }) {
  const title = periods[0].from === periods[0].to ? 'Day by day' : 'Week by week';
  return (
    <Section title={title} aside="Before refunds">
      <Card>
        <BarChart label={title} bars={periods.map(barOf)} height={104} minColumnWidth={36} />
      </Card>
    </Section>
  );
}
