import type { RecipeLine } from './Recipe';

/** English words that occur in both lists without naming a food. Others only add a spare line. */
const IGNORED_WORDS = new Set(
  'about all and cup cut for from inch into large medium ounce small tablespoon teaspoon the with'.split(
    ' ',
  ),
);

/** Returns the words of `text` without their plural endings. */
function listStems(text: string): string[] {
  const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return words
    .filter((word) => !IGNORED_WORDS.has(word.replace(/s$/, '')))
    .map((word) => word.replace(/(ies|es|[esy])$/, ''));
}

/** Selects the ingredients that `stepText` names, by themselves or by their section. */
export function selectMentionedIngredients(
  ingredients: RecipeLine[],
  stepText: string,
): RecipeLine[] {
  const stepStems = new Set(listStems(stepText));
  return ingredients.filter(({ text, section }) => {
    const nameText = text.replace(/\([^()]*\)/g, '');
    return listStems(`${nameText} ${section}`).some((stem) => stepStems.has(stem));
  });
}
