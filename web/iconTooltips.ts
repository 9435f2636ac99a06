/** Shows the accessible name of an icon-only control as its tooltip. React Native has no `title`. */
export function addIconTooltip({ target }: PointerEvent): void {
  if (!(target instanceof Element)) return;
  const control = target.closest<HTMLElement>('[role="button"], [role="switch"], [role="radio"]');
  if (control?.textContent === '') control.title = control.getAttribute('aria-label') ?? '';
}
