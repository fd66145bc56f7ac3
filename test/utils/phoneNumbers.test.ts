import {
  formatPhone,
  formatTypedPhone,
} from '../../src/utils/helpers/phoneNumbers';

test.each([
  ['+13035550142', '(303) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('%s is displayed as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

test('a number is formatted as it is typed', () => {
  expect(formatTypedPhone('(303) 5550', '(303) 555')).toBe('(303) 555-0');
});

test('a closing bracket can be erased', () => {
  expect(formatTypedPhone('(303', '(303)')).toBe('(303');
});
