import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import { pressButton, settleScreen } from '../screens/phoneApp';
import { finishStory, openMuseum, openScreen, pressKeys } from './playerSteps';

const firstStop = museum.stops[0]!;
const secondStop = museum.stops[1]!;

async function pressSwitch(name: string | RegExp) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await settleScreen();
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe('the keypad after a missing number', () => {
  it.each([
    ['99', '12', 'Play stop 12'],
    ['9', '12', 'Play stop 12'],
    ['9', '9', 'No stop 99'],
  ])('turns %s, a pause and %s into "%s"', async (missingDigits, nextDigits, expectedText) => {
    await openMuseum();
    pressKeys(missingDigits);
    await settleScreen();
    pressKeys(nextDigits);
    expect(screen.getByText(expectedText)).toBeDefined();
  });

  it('appends a digit that follows at once', async () => {
    await openMuseum();
    pressKeys('91');
    expect(screen.getByText('No stop 91')).toBeDefined();
  });
});

describe('the match preview', () => {
  it('shows the room hint', async () => {
    await openMuseum();
    pressKeys('1');
    expect(screen.getByText(firstStop.directions!)).toBeDefined();
  });

  it('plays its stop when pressed', async () => {
    await openMuseum();
    pressKeys('1');
    await pressButton(/^Stop 1, /);
    expect(screen.getByRole('heading', { name: firstStop.title })).toBeDefined();
  });

  it('labels a completed stop as done, with its spoken duration', async () => {
    await openMuseum(firstStop.id);
    await finishStory();
    pressKeys('1');
    expect(screen.getByLabelText(/^Stop 1, .*, Done, \d+ seconds/)).toBeDefined();
  });
});

it('disables Play for a prefix that is not a stop number', async () => {
  await openMuseum();
  pressKeys('30');
  expect(screen.getByRole('button', { name: 'Play stop', disabled: true })).toBeDefined();
});

it('opens the transcript from a label link when prefersReading is set', async () => {
  await openScreen(`/e/${museum.id}/12`, ({ settings }) =>
    settings.update({ prefersReading: true }),
  );
  expect(screen.getByRole('button', { name: 'Play Sextant' })).toBeDefined();
});

describe('the keypad after a story', () => {
  it('links to the transcript of the completed stop', async () => {
    await openMuseum(firstStop.id);
    await finishStory();
    await pressButton(/Read more$/);
    expect(screen.getByText(firstStop.text.split('\n')[0]!)).toBeDefined();
  });

  it('shows the room hint of the next unheard stop', async () => {
    await openMuseum(firstStop.id);
    await finishStory();
    expect(screen.getByText(secondStop.directions!)).toBeDefined();
  });
});

describe('the quiz of a minimised story', () => {
  async function finishStoryDuringEntry() {
    await openMuseum(firstStop.id);
    await pressSwitch('Family mode');
    await pressButton('Keypad');
    pressKeys('30');
    await finishStory();
  }

  it('does not interrupt the entry', async () => {
    await finishStoryDuringEntry();
    pressKeys('5');
    expect(screen.getByText('Play stop 305')).toBeDefined();
  });

  it('opens from its bar', async () => {
    await finishStoryDuringEntry();
    await pressButton(/^Family quiz/);
    expect(screen.getByText(firstStop.quiz!.question)).toBeDefined();
  });
});

it('turns family mode on from the stop list before any story', async () => {
  const { settings } = await openMuseum();
  await pressButton('Stops');
  await pressSwitch(/^Family mode/);
  expect(settings.getState().familyMode).toBe(true);
});
