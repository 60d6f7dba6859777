import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

// Otherwise a capture resizes the window while Next is still scrolling.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { language, pageLabel, nextLabel, startLabel } of [
  { language: 'en', pageLabel: 'Page', nextLabel: 'Next', startLabel: 'Get started' },
  { language: 'es', pageLabel: 'Página', nextLabel: 'Siguiente', startLabel: 'Empezar' },
  { language: 'fr', pageLabel: 'Page', nextLabel: 'Suivant', startLabel: 'Commencer' },
] as const) {
  test(`onboarding in ${language}`, async ({ page }) => {
    await openApp(page, '/', { settings: { hasSeenOnboarding: false, language } });
    for (const [index, label] of [nextLabel, nextLabel, startLabel].entries()) {
      await expect(page.getByRole('img', { name: `${pageLabel} ${index + 1}` })).toBeVisible();
      await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
      await captureScreen(page, `onboarding-${index + 1}-${language}`);
      await getButton(page, label).click();
    }
    await captureScreen(page, `onboarding-location-${language}`);
  });
}
