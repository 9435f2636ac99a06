import { readTextLines } from '../text';
import type { Recipe } from './Recipe';
import { readRecipeFacts } from './recipeFacts';

/** Lists the elements that give `name` for `item` itself, and not for an item nested in it. */
function findProperties(item: Element, name: string): Element[] {
  return Array.from(item.querySelectorAll(`[itemprop~="${name}"]`)).filter(
    (element) => element.parentElement?.closest('[itemscope], [itemtype]') === item,
  );
}

function readPropertyText(element: Element | undefined): string {
  if (!element) return '';
  const attributeValue = element.getAttribute('content') ?? element.getAttribute('datetime');
  return attributeValue ?? readTextLines(element).join(' ');
}

/** One element may be a single step, or hold all of them. */
function readStepTexts(element: Element): string[] {
  const textElements = Array.from(element.querySelectorAll('[itemprop~="text"]'));
  if (textElements.length > 0) return textElements.map(readPropertyText);
  return element.matches('li, meta') ? [readPropertyText(element)] : readTextLines(element);
}

export function readMicrodataRecipe(page: Document): Recipe | null {
  const item = page.querySelector('[itemtype$="schema.org/Recipe" i]');
  if (!item) return null;
  const getProperty = (name: string) => readPropertyText(findProperties(item, name)[0]);
  const toLines = (texts: string[]) => texts.filter(Boolean).map((text) => ({ text, section: '' }));
  const ingredientElements = ['recipeIngredient', 'ingredients'].flatMap((name) =>
    findProperties(item, name),
  );
  return {
    name: getProperty('name'),
    facts: readRecipeFacts(getProperty),
    ingredients: toLines([...new Set(ingredientElements)].map(readPropertyText)),
    steps: toLines(findProperties(item, 'recipeInstructions').flatMap(readStepTexts)),
  };
}
