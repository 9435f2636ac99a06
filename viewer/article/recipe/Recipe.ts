export interface RecipeLine {
  text: string;
  /** The part of the recipe, such as "For the dough". Empty if it has no parts. */
  section: string;
}

export interface Recipe {
  name: string;
  /** Short statements such as "Serves 4" and "Cook 45 min". */
  facts: string[];
  ingredients: RecipeLine[];
  steps: RecipeLine[];
}
