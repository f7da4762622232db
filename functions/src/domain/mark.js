// Katori's mark on a 100 by 100 square. The logo, the icons and the PDFs are drawn from it.
const BRAND_ORANGE = '#ff5a1f';

export const MARK = [
  { fill: '#22a565', d: 'M50 45C36 34 38 17 53 6C65 19 63 35 50 45Z' },
  { fill: '#7bc943', d: 'M42 45C27 46 17 37 16 22C30 22 37 31 42 45Z' },
  { fill: '#7bc943', d: 'M58 45C64 33 72 25 85 26C83 39 73 46 58 45Z' },
  {
    fill: BRAND_ORANGE,
    d: 'M11 50H89Q94 50 93.5 55C92 70 81 81 67 85V89Q67 93 63 93H37Q33 93 33 89V85C19 81 8 70 6.5 55Q6 50 11 50Z',
  },
];
