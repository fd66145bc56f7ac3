import {getInitials} from '../../src/utils/helpers/memberDisplay';

test.each([
  ['Maya Ortiz', 'MO'],
  ['Émile de la Cruz', 'ÉC'],
  ['Elena Ruiz, CPA', 'ER'],
  ['Tom Becker Jr.', 'TB'],
  ['Cher', 'C'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
