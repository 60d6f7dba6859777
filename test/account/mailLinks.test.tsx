import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { castro } from '../../dev/demo/experiences/castro';
import { TEST_LOGINS } from '../../dev/demo/testLogins';
import { createSeededFake } from '../nodeFake';
import { pressButton, renderApp, settleScreen, startRuntime } from '../screens/phoneApp';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

// A browser reloads on a link, so only the phone presets can open one above other screens.
it('posts the review after a reset link opens above sign-in', async () => {
  const { transport, state } = createSeededFake();
  await renderApp(
    await startRuntime(undefined, { transport }),
    `/experience/${castro.id}/review?stars=4`,
  );
  fireEvent.changeText(screen.getByLabelText('Your review'), 'Best at dusk.');
  await pressButton('Sign in to post');
  fireEvent.changeText(screen.getByLabelText('E-mail'), TEST_LOGINS.listener.email);
  await pressButton('Forgot your password?');
  await pressButton('Send the link');

  act(() => router.navigate(`/reset?code=${state.mails.at(-1)?.code}`));
  await settleScreen();
  fireEvent.changeText(screen.getByLabelText('New password'), 'a brand new password');
  await pressButton('Save and sign in');

  expect(screen.getByText('Best at dusk.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Edit your review' })).toBeTruthy();
});
