import type { Direction, TurnStep } from '../../../protocol/viewer/views';
import type { ScrollTarget } from '../../../protocol/web/pageMessages';
import { removeContinuationMarker } from '../../continuationMarker';
import { scrollByStep, setScrollTop } from '../../webpage/scrollStep';
import { buildElement } from '../buildElement';
import type { ReadingContent } from '../ReadingContent';
import { shrinkToFit } from '../shrinkToFit';
import { selectMentionedIngredients } from './mentionedIngredients';
import type { Recipe, RecipeLine } from './Recipe';
import { renderIngredients, renderSlides } from './recipeSlides';

/** A slide has no offset in the page, so its position is stored as a multiple of this height. */
const NOMINAL_SLIDE_HEIGHT_PX = 1000;
const MIN_TEXT_SCALE = 0.65;

/** Shows the ingredients, and then one step for each turn. */
export class RecipeView implements ReadingContent {
  readonly element: HTMLElement;
  readonly sharesPagePosition = false;
  private readonly slideArea = buildElement('section', 'scroller slide');
  private readonly ingredientPanel = buildElement('section', 'ingredient-panel');
  private readonly progressMarks: HTMLElement[];
  private readonly slides: HTMLElement[][];
  private slideIndex = 0;

  constructor(
    private readonly recipe: Recipe,
    private readonly onButtonTurn: () => void,
  ) {
    this.slides = renderSlides(recipe);
    this.slideArea.setAttribute('aria-live', 'polite');
    this.slideArea.tabIndex = 0;

    this.progressMarks = recipe.steps.map(() => buildElement('span', ''));
    const controls = buildElement(
      'div',
      'recipe-controls',
      this.createTurnButton('Previous', 'back'),
      buildElement('div', 'progress', ...this.progressMarks),
      this.createTurnButton('Next', 'forward'),
    );
    this.element = buildElement('div', 'recipe', this.slideArea, this.ingredientPanel, controls);
  }

  /** A slide that is too long for the screen is scrolled to its end first. */
  turnPage(step: TurnStep): boolean {
    if (scrollByStep(this.slideArea, step)) return true;
    const nextIndex = this.slideIndex + (step.direction === 'forward' ? 1 : -1);
    if (!this.slides[nextIndex]) return false;
    this.showSlide(nextIndex);
    return true;
  }

  getScroller(): Element {
    return this.slideArea;
  }

  getScrollY(): number {
    return this.slideIndex * NOMINAL_SLIDE_HEIGHT_PX;
  }

  /** Any other target is a position in the original page, and leads to the ingredients. */
  scrollTo(target: ScrollTarget): void {
    const index = target === 'end' ? this.slides.length - 1 : target / NOMINAL_SLIDE_HEIGHT_PX;
    this.showSlide(this.slides[index] ? index : 0);
  }

  updateLayout(): void {
    const { slideArea, ingredientPanel, slideIndex } = this;
    slideArea.replaceChildren(...(this.slides[slideIndex] ?? []));
    this.element.classList.toggle('at-start', slideIndex === 0);
    this.element.classList.toggle('at-end', slideIndex === this.slides.length - 1);
    this.progressMarks.forEach((mark, index) => mark.classList.toggle('done', index < slideIndex));

    const { ingredients, steps } = this.recipe;
    const step = steps[slideIndex - 1];
    const hasPanel =
      step &&
      (this.fitIngredients(ingredients) ||
        this.fitIngredients(
          selectMentionedIngredients(ingredients, step.text),
          'Mentioned in this step',
        ));
    if (hasPanel) return;
    ingredientPanel.hidden = true;
    shrinkToFit(slideArea, MIN_TEXT_SCALE);
  }

  /** Returns `false` unless `ingredients` and the step both fit whole: nobody can scroll them. */
  private fitIngredients(ingredients: RecipeLine[], heading?: string): boolean {
    if (ingredients.length === 0) return false;
    this.ingredientPanel.replaceChildren(...renderIngredients(ingredients, heading));
    this.ingredientPanel.hidden = false;
    return (
      shrinkToFit(this.ingredientPanel, MIN_TEXT_SCALE) &&
      shrinkToFit(this.slideArea, MIN_TEXT_SCALE)
    );
  }

  private showSlide(index: number): void {
    this.slideIndex = index;
    this.updateLayout();
    setScrollTop(this.slideArea, 0);
    removeContinuationMarker(this.element.ownerDocument);
  }

  private createTurnButton(label: string, direction: Direction): HTMLElement {
    const button = buildElement('button', direction, label);
    button.addEventListener('click', () => {
      if (this.turnPage({ direction, scrollStepPct: null })) this.onButtonTurn();
    });
    return button;
  }
}
