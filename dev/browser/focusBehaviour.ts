import { t } from 'i18next';

const FOCUSABLE_SELECTOR = 'button, input, textarea, a[href], [tabindex]';

function syncInertAttribute({ target }: MutationRecord): void {
  if (!(target instanceof HTMLElement)) return;
  target.inert = target.ariaHidden === 'true' && target.querySelector(FOCUSABLE_SELECTOR) !== null;
  const { activeElement } = document;
  if (target.inert && activeElement instanceof HTMLElement && target.contains(activeElement))
    activeElement.blur();
}

/**
 * A phone takes covered screens and inactive tabs out of the focus order. A browser only hides
 * them from screen readers, so this makes them inert as well.
 */
export function makeHiddenViewsInert(): void {
  new MutationObserver((mutations) => mutations.forEach(syncInertAttribute)).observe(
    document.body,
    {
      subtree: true,
      attributeFilter: ['aria-hidden'],
    },
  );
}

/** Escape stands in for Android's back button, which closes the open sheet. */
export function closeSheetsOnEscape(): void {
  document.addEventListener('keydown', ({ key }) => {
    if (key !== 'Escape') return;
    document.querySelector<HTMLElement>(`[role=dialog] [aria-label="${t('close')}"]`)?.click();
  });
}
