import { parse } from 'papaparse';
import { formatCsv } from './formatCsv';

const COLUMNS = [
  { header: 'Port', getValue: () => 'Eth1/1' },
  { header: 'Value', getValue: (value) => value },
];

const readCell = (value) => parse(formatCsv([value], COLUMNS), { newline: '\r\n' }).data[1][1];

describe('formatCsv', () => {
  it('writes a header and one line per row, with an empty cell for a missing value', () => {
    expect(formatCsv([10, null], COLUMNS)).toBe('Port,Value\r\nEth1/1,10\r\nEth1/1,');
  });

  it.each(['=1+1', '+1', '-- uplink --', '@SUM(A1)', '  =1+1', '\t=1', '=1+1\nsecond line', '＝1+1'])(
    'keeps %j from becoming a formula',
    (text) => {
      expect(readCell(text)).toBe(`'${text}`);
    },
  );

  it.each(['rack 4, "top"', 'a=b', 'two\nlines', -13.8, 2n ** 64n])('preserves %s', (value) => {
    expect(readCell(value)).toBe(String(value));
  });
});
