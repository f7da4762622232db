const UNDER_TWENTY = `Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen
  Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`.split(/\s+/);
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const UNITS = [
  [1_00_00_000, 'Crore'],
  [1_00_000, 'Lakh'],
  [1000, 'Thousand'],
  [100, 'Hundred'],
];

function spelled(number) {
  if (number < 20) return UNDER_TWENTY[number];
  const [size, unit] = UNITS.find(([least]) => number >= least) ?? [10];
  const count = Math.floor(number / size);
  const head = unit ? `${spelled(count)} ${unit}` : TENS[count - 2];
  return number % size ? `${head}${unit ? ' ' : '-'}${spelled(number % size)}` : head;
}

/** "Rupees Two Thousand Six Hundred Ninety-Nine and Ten Paise Only" */
export function amountInWords(totalPaise) {
  const paise = totalPaise % 100;
  const change = paise ? ` and ${spelled(paise)} ${paise === 1 ? 'Paisa' : 'Paise'}` : '';
  return `Rupees ${spelled(Math.floor(totalPaise / 100))}${change} Only`;
}
