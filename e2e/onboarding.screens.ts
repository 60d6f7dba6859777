import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenAudit';

// Otherwise a capture resizes the window while Next is still scrolling.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const { language, nextLabel, startLabel } of [
  { language: 'en', nextLabel: 'Next', startLabel: 'Get started' },
  { language: 'fr', nextLabel: 'Suivant', startLabel: 'Commencer' },
] as const) {
  test(`onboarding in ${language}`, async ({ page }) => {
    await openApp(page, '/', { settings: { hasSeenOnboarding: false, language } });
    for (const [index, label] of [nextLabel, nextLabel, startLabel].entries()) {
      await expect(page.getByRole('img', { name: `Page ${index + 1}` })).toBeVisible();
      await expect(page.getByRole('heading')).toBeInViewport({ ratio: 1 });
      await captureScreen(page, `onboarding-${index + 1}-${language}`);
      await getButton(page, label).click();
    }
    await captureScreen(page, `onboarding-location-${language}`);
  });
}
