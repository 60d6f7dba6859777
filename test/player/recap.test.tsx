import '../screens/hermesGlobals';
import '../screens/nativeMocks';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import { startTour } from '../screens/listenerSteps';
import { pressButton } from '../screens/phoneApp';
import { finishStory, openScreen } from './playerSteps';

const lastStop = museum.stops[museum.stops.length - 1]!;
const ENLARGE_LABEL = `Enlarge picture: ${lastStop.photos[0]!.caption}`;

function playLastUnheardStop() {
  return openScreen('/player', async (runtime) => {
    await startTour(runtime, museum, lastStop.id);
    for (const { id } of museum.stops.slice(0, -1))
      runtime.listening.send({ type: 'mark_read', stopId: id });
  });
}

async function endVisitEarly() {
  await playLastUnheardStop();
  await pressButton('Stops');
  await pressButton('End visit');
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

describe('when the last story ends', () => {
  it.each([
    ['Transcript', 'Larger text'],
    [ENLARGE_LABEL, 'Zoom in'],
  ])('the screen opened by "%s" stays open', async (openLabel, expectedLabel) => {
    await playLastUnheardStop();
    await pressButton(openLabel);
    await finishStory();
    expect(screen.getByRole('button', { name: expectedLabel })).toBeDefined();
  });

  it('a photo still opens from the transcript', async () => {
    await playLastUnheardStop();
    await pressButton('Transcript');
    await finishStory();
    await pressButton(ENLARGE_LABEL);
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDefined();
  });

  it('closing the transcript shows the recap', async () => {
    await playLastUnheardStop();
    await pressButton('Transcript');
    await finishStory();
    await pressButton('Done');
    expect(screen.getByText('You explored it all')).toBeDefined();
  });
});

describe('after an early end', () => {
  it('Resume returns to the unfinished story', async () => {
    await endVisitEarly();
    await pressButton('Resume');
    expect(screen.getByRole('heading', { name: lastStop.title })).toBeDefined();
  });

  it('the recap asks for a review', async () => {
    await endVisitEarly();
    expect(screen.getByText('How was your visit?')).toBeDefined();
  });

  it('the complete recap does not ask for a review again', async () => {
    await endVisitEarly();
    await pressButton('Resume');
    await finishStory();
    expect(screen.getByText('You explored it all')).toBeDefined();
    expect(screen.queryByText('How was your visit?')).toBeNull();
  });
});
