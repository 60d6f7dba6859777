import { randomUUID } from 'node:crypto';

import { LIMITS } from '@cobbletale/domain';

import { navigationMuseum } from '../../dev/demo/experiences/navigationMuseum';
import { createAccount, publishCopy } from './backend';

const SENTENCE = 'Extraordinarily well-travelled instruments, wherever found. ';

function createText(length: number) {
  return `${SENTENCE.repeat(Math.ceil(length / SENTENCE.length)).slice(0, length - 1)}!`;
}

/** A 999-stop guide. Stop 1 has every text at its limit, and the others only a title and audio. */
export async function publishLargestGuide() {
  const template = navigationMuseum.stops[0]!;
  const longestStop = {
    ...template,
    title: createText(LIMITS.stopTitle.max),
    text: createText(LIMITS.stopText.max),
    directions: createText(LIMITS.directions.max),
    photos: [{ file: template.photos[0]!.file, caption: createText(LIMITS.caption.max) }],
  };
  const plainStops = Array.from({ length: LIMITS.stopNumber.max - 1 }, (_, index) => ({
    id: randomUUID(),
    number: index + 2,
    title: `Exhibit ${index + 2}`,
    audioFile: template.audioFile,
    text: '',
    directions: '',
    photos: [],
    callouts: [],
    quiz: null,
  }));
  return publishCopy(
    await createAccount({ displayName: createText(LIMITS.displayName.max) }),
    navigationMuseum,
    {
      title: createText(LIMITS.title.max),
      description: createText(LIMITS.description.max),
      stops: [longestStop, ...plainStops],
    },
  );
}
