import { selectMentionedIngredients } from './mentionedIngredients';

const INGREDIENTS = [
  { text: '2 cups flour', section: '' },
  { text: '1 large egg', section: '' },
  { text: '3 tomatoes (chopped)', section: '' },
  { text: '2 tablespoons oil', section: 'For the dressing' },
];

test.each([
  { rule: 'a name in any case', stepText: 'Flour the board.', expected: ['2 cups flour'] },
  {
    rule: 'a plural or a singular',
    stepText: 'Add the eggs and one tomato.',
    expected: ['1 large egg', '3 tomatoes (chopped)'],
  },
  { rule: 'a section', stepText: 'Whisk the dressing.', expected: ['2 tablespoons oil'] },
  {
    rule: 'no unit, size or remark',
    stepText: 'Put the chopped rest in a large cup.',
    expected: [],
  },
])('matches $rule', ({ stepText, expected }) => {
  const mentioned = selectMentionedIngredients(INGREDIENTS, stepText);

  expect(mentioned.map(({ text }) => text)).toEqual(expected);
});
