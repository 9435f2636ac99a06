const INDEX_STEP_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/** Gives radio groups the arrow keys of ARIA's pattern, which react-native-web lacks. */
export function selectAdjacentOption(event: KeyboardEvent): void {
  const { target, key } = event;
  const indexStep = INDEX_STEP_BY_KEY[key];
  if (indexStep === undefined || event.altKey || event.metaKey || !(target instanceof HTMLElement))
    return;
  const group = target.closest('[role="radiogroup"]');
  if (!group) return;

  event.preventDefault();
  const options = Array.from(group.querySelectorAll<HTMLElement>('[role="radio"]'));
  const option = options.at((options.indexOf(target) + indexStep) % options.length);
  option?.focus();
  option?.click();
}
