import {
  formatTypedDollars,
  parseDollars,
} from '../../src/utils/helpers/dollars';

test.each([
  ['25000', 25000],
  ['$25,000', 25000],
  ['25000.00', 25000],
  [' $ 1,250,000. ', 1250000],
  ['25\u00a0000', 25000],
  ['\u202d$25,000\u202c', 25000],
  ['0', 0],
])('parseDollars reads %j as %d', (text, expectedAmount) => {
  expect(parseDollars(text)).toBe(expectedAmount);
});

test.each(['25000.50', '25.000', '25,50', '-5', '25k', '1e3', '$', 'a lot'])(
  'parseDollars refuses %j',
  text => {
    expect(parseDollars(text)).toBeUndefined();
  },
);

test('parseDollars reads blank text as no amount', () => {
  expect(parseDollars('  ')).toBeNull();
});

test.each([
  ['a typed digit regroups', '2,500', '2,5000', '25,000'],
  ['a deleted digit regroups', '25,000', '25,00', '2,500'],
  ['pasted digits are grouped', '', '25000', '25,000'],
  ['a pasted dollar sign is dropped', '', '$25,000', '25,000'],
  ['pasted cents are kept', '', '25000.50', '25000.50'],
  ['a pasted decimal comma is kept', '', '25,50', '25,50'],
])('formatTypedDollars: %s', (_name, previousText, text, expectedText) => {
  expect(formatTypedDollars(text, previousText)).toBe(expectedText);
});
