import { buildElement } from '../buildElement';
import type { Recipe, RecipeLine } from './Recipe';

const QUANTITY_PATTERN = /^\p{N}(?:[\p{N}\s.,/⁄–-]*\p{N})?/u;

function renderIngredient(text: string): HTMLElement {
  const quantity = QUANTITY_PATTERN.exec(text)?.[0] ?? '';
  return buildElement('li', '', buildElement('b', '', quantity), text.slice(quantity.length));
}

export function renderIngredients(
  ingredients: RecipeLine[],
  heading = 'Ingredients',
): HTMLElement[] {
  const columns = buildElement('div', 'ingredient-columns');
  ingredients.forEach(({ text, section }, index) => {
    if (section !== ingredients[index - 1]?.section) {
      if (section) columns.append(buildElement('h3', '', section));
      columns.append(buildElement('ul', ''));
    }
    columns.lastElementChild?.append(renderIngredient(text));
  });
  return [buildElement('h2', 'overline', heading), columns];
}

/** Returns the content of each slide: the overview with the ingredients, and then one step each. */
export function renderSlides({ name, facts, ingredients, steps }: Recipe): HTMLElement[][] {
  const factElements = facts.map((fact) => buildElement('span', '', fact));
  const overview = [
    buildElement('h1', '', name),
    buildElement('p', 'details', ...factElements),
    ...renderIngredients(ingredients),
  ];
  const stepSlides = steps.map(({ text, section }, index) => [
    buildElement(
      'h1',
      'step-title',
      `Step ${index + 1}`,
      buildElement('span', '', ` of ${steps.length}`, section && ` · ${section}`),
    ),
    buildElement('p', 'step-text', text),
  ]);
  return [overview, ...stepSlides];
}
