import type { Recipe, RecipeLine } from './Recipe';
import { readRecipeFacts } from './recipeFacts';

type JsonNode = Record<string, unknown>;

/** Converts a value that may hold markup and entities to its lines of plain text. */
type ReadMarkupLines = (markup: string) => string[];

const MAX_NESTING_DEPTH = 12;

function isNode(value: unknown): value is JsonNode {
  return typeof value === 'object' && value !== null;
}

/** In JSON-LD, every property may hold one value or a list. */
function listValues(value: unknown): unknown[] {
  return [value ?? []].flat(2);
}

function parseJson(json: string): unknown {
  try {
    // Many sites leave raw line breaks in their strings, which search engines tolerate.
    return JSON.parse(json.replace(/[\n\r\t]/g, ' '));
  } catch {
    return null;
  }
}

function findRecipeNodes(value: unknown, depth = 0): JsonNode[] {
  if (!isNode(value) || depth > MAX_NESTING_DEPTH) return [];
  const isRecipe = listValues(value['@type']).some(
    (type) => typeof type === 'string' && /(^|[/:])Recipe$/i.test(type),
  );
  if (isRecipe) return [value];
  return Object.values(value).flatMap((child) => findRecipeNodes(child, depth + 1));
}

function convertRecipeNode(node: JsonNode, readMarkupLines: ReadMarkupLines): Recipe {
  const readLines = (value: unknown) =>
    typeof value === 'string' || typeof value === 'number' ? readMarkupLines(String(value)) : [];
  const readText = (value: unknown) => readLines(listValues(value).at(-1)).join(' ');

  /** Flattens text, lists, HowToSteps and HowToSections. */
  function readEntries(value: unknown, section = '', depth = 0): RecipeLine[] {
    if (depth > MAX_NESTING_DEPTH) return [];
    return listValues(value).flatMap((entry) => {
      if (!isNode(entry)) return readLines(entry).map((text) => ({ text, section }));
      const children = entry.itemListElement ?? entry.item;
      if (children) return readEntries(children, readText(entry.name) || section, depth + 1);
      const nameWithQuantity = [entry.value, entry.unitText, entry.name].map(readText);
      const text = readText(entry.text) || nameWithQuantity.filter(Boolean).join(' ');
      return text ? [{ text, section }] : [];
    });
  }

  return {
    name: readText(node.name),
    facts: readRecipeFacts((name) => readText(node[name])),
    ingredients: readEntries(node.recipeIngredient ?? node.ingredients),
    steps: readEntries(node.recipeInstructions),
  };
}

/** Returns the first recipe that has steps, or else the first one. */
export function readJsonLdRecipe(
  structuredData: string[],
  readMarkupLines: ReadMarkupLines,
): Recipe | null {
  const recipes = structuredData
    .flatMap((json) => findRecipeNodes(parseJson(json)))
    .map((node) => convertRecipeNode(node, readMarkupLines));
  return recipes.find(({ steps }) => steps.length > 0) ?? recipes[0] ?? null;
}
