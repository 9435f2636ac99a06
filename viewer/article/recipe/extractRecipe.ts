import { readTextLines } from '../text';
import { readHeadedList } from './headedLists';
import { readJsonLdRecipe } from './jsonLdRecipe';
import { readMicrodataRecipe } from './microdataRecipe';
import type { Recipe, RecipeLine } from './Recipe';

const HEADING_PATTERNS = {
  ingredients: /^ingredients\b/i,
  steps: /^(directions|instructions|method|procedure|steps|preparation)\W*$/i,
};

function readStructuredData(page: Document): string[] {
  const scripts = page.querySelectorAll('script[type^="application/ld+json" i]');
  return Array.from(scripts, (script) => script.textContent);
}

function readMarkupLines(markup: string): string[] {
  // In plain text, line breaks separate the steps. In markup, its blocks do.
  const html = /<(p|li|br)\b/i.test(markup) ? markup : markup.replace(/\n/g, '<br>');
  return readTextLines(new DOMParser().parseFromString(html, 'text/html').body);
}

/** The view numbers the steps itself. */
function removeStepNumber(step: RecipeLine, index: number): RecipeLine {
  return { ...step, text: step.text.replace(new RegExp(`^(step )?${index + 1}[.):] `, 'i'), '') };
}

/** Returns `null` unless the page declares a schema.org Recipe and has its ingredients and steps. */
export function extractRecipe(page: Document): Recipe | null {
  const declarations = [
    readJsonLdRecipe(readStructuredData(page), readMarkupLines),
    readMicrodataRecipe(page),
  ].filter((recipe) => recipe !== null);
  const [declaration] = declarations;
  if (!declaration) return null;

  // Some sites declare only the name and the times, and leave the lists to the page's text.
  const findLines = (part: keyof typeof HEADING_PATTERNS) =>
    declarations.map((recipe) => recipe[part]).find((lines) => lines.length > 0) ??
    readHeadedList(page, HEADING_PATTERNS[part]);
  const ingredients = findLines('ingredients');
  const steps = findLines('steps').map(removeStepNumber);
  if (ingredients.length === 0 || steps.length === 0) return null;
  return { name: declaration.name || page.title, facts: declaration.facts, ingredients, steps };
}
