import { counted, dayAndMonth, rupees } from '#domain/wording';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import Section from '../../../components/Section';

const UNITS = [
  [10_000_000, 'L'],
  [100_000, 'k'],
  [100, ''],
];

/** "₹995", "₹18.4k", "₹2.35L": short enough to stand over a bar. */
function roughly(paise) {
  const [size, mark] = UNITS.find(([least]) => paise >= least) ?? UNITS.at(-1);
  return `₹${Number((paise / size).toPrecision(3))}${mark}`;
}

const barOf = ({ from, to, count, totalPaise }) => ({
  key: from,
  value: totalPaise,
  caption: [...new Set([from, to])].map((date) => Number(date.slice(8))).join('–'),
  figure: count ? roughly(totalPaise) : '',
  spoken: `${dayAndMonth(from)} to ${dayAndMonth(to)}: ${counted(count, 'pass', 'passes')}, ${rupees(totalPaise)}`,
});

export default function WeeklySales({ weeks }) {
  return (
    <Section title="Week by week" aside="Before refunds">
      <Card>
        <BarChart label="Sales by week" bars={weeks.map(barOf)} height={104} />
      </Card>
    </Section>
  );
}
