import { readJsonLdRecipe } from './jsonLdRecipe';

const splitLines = (text: string) => text.split('\n').filter(Boolean);

function readRecipe(properties: object) {
  return readJsonLdRecipe([JSON.stringify({ '@type': 'Recipe', ...properties })], splitLines);
}

describe('finding the recipe', () => {
  const soup = { '@type': 'Recipe', name: 'Soup' };

  test.each([
    ['a graph', { '@graph': [{ '@type': 'WebSite' }, soup] }],
    ['an array', [{ '@type': 'Person' }, soup]],
    ["a page's main entity", { '@type': 'WebPage', mainEntity: soup }],
    ['a node with several types', { ...soup, '@type': ['NewsArticle', 'Recipe'] }],
    ['a node whose type is a URL', { ...soup, '@type': 'https://schema.org/Recipe' }],
  ])('in %s', (_name, data) => {
    expect(readJsonLdRecipe([JSON.stringify(data)], splitLines)?.name).toBe('Soup');
  });

  test('after a script that is not JSON', () => {
    expect(readJsonLdRecipe(['{oops', JSON.stringify(soup)], splitLines)?.name).toBe('Soup');
  });

  test('despite a raw line break in a string', () => {
    const json = '{"@type": "Recipe", "name": "Pea\nsoup"}';
    expect(readJsonLdRecipe([json], splitLines)?.name).toBe('Pea soup');
  });

  test('prefers the recipe with steps to a teaser', () => {
    const data = [soup, { ...soup, name: 'Stew', recipeInstructions: 'Stir.' }];
    expect(readJsonLdRecipe([JSON.stringify(data)], splitLines)?.name).toBe('Stew');
  });

  test('gives up on extreme nesting', () => {
    const json = '['.repeat(2000) + JSON.stringify(soup) + ']'.repeat(2000);
    expect(readJsonLdRecipe([json], splitLines)).toBeNull();
  });
});

test.each([
  ['one text', 'Chop.\nBoil.'],
  ['a list of texts', ['Chop.', 'Boil.']],
  ['HowToSteps', [{ name: 'First', text: 'Chop.' }, { name: 'Boil.' }]],
  ['an ItemList', { itemListElement: [{ item: { text: 'Chop.' } }, { item: 'Boil.' }] }],
  ['a nested list with gaps', [['Chop.', null, ''], [{ text: 'Boil.' }]]],
])('reads steps from %s', (_name, recipeInstructions) => {
  const steps = readRecipe({ recipeInstructions })?.steps;
  expect(steps?.map((step) => step.text)).toEqual(['Chop.', 'Boil.']);
});

test('a step keeps the name of its HowToSection', () => {
  const recipeInstructions = [{ name: 'Dough', itemListElement: [{ text: 'Knead.' }] }];
  expect(readRecipe({ recipeInstructions })?.steps).toEqual([{ text: 'Knead.', section: 'Dough' }]);
});

test('an ingredient given as a PropertyValue keeps its quantity', () => {
  const recipeIngredient = [{ '@type': 'PropertyValue', value: 200, unitText: 'g', name: 'flour' }];
  expect(readRecipe({ recipeIngredient })?.ingredients[0]?.text).toBe('200 g flour');
});

test.each([
  [{ recipeYield: 4 }, ['Serves 4']],
  [{ recipeYield: ['12', '12 muffins'] }, ['12 muffins']],
  [{ prepTime: 'PT90M', cookTime: 'P0DT2H0M' }, ['Prep 1 h 30 min', 'Cook 2 h']],
  [{ prepTime: 'PT45S', cookTime: 'soon' }, []],
])('states the facts of %j', (properties, expectedFacts) => {
  expect(readRecipe(properties)?.facts).toEqual(expectedFacts);
});
