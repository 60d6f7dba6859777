import type { DemoExperience, DemoStop } from '../demoTypes';
import { createReview } from './reviewers';

const portico: DemoStop = {
  id: 'abd16874-b901-43b4-a20e-b737b3ced2d7',
  number: 1,
  title: 'The portico',
  directions: 'Outside, in Piazza della Rotonda, facing the columns.',
  audioFile: 'pantheon/portico.mp3',
  text: `The great letters say that Marcus Agrippa made this. He did not. Agrippa's temple burned down, and by the time the emperor Hadrian finished this one, Agrippa had been dead for well over a century. Hadrian simply put the old name back.

Now walk up to a column, and look for a joint. Each shaft was cut as a single piece of granite, twelve metres tall. They were quarried in Egypt, dragged to the Nile, floated to the sea, and shipped to Rome. All of that, for a porch.`,
  photos: [
    {
      file: 'pantheon/portico.webp',
      caption: 'Eight granite columns carry the pediment, with eight more behind',
    },
    {
      file: 'pantheon/portico-inscription.webp',
      caption: '“Marcus Agrippa, son of Lucius, consul for the third time, made this”',
    },
  ],
  callouts: [
    {
      kind: 'look_for',
      text: 'The pediment is dotted with holes. They once held a bronze ornament, probably an eagle in a wreath.',
    },
    {
      kind: 'hidden_story',
      text: 'In 1625 Pope Urban VIII stripped the bronze beams from the porch roof. Most of the metal became cannon for Castel Sant’Angelo.',
    },
  ],
  quiz: {
    question: 'Where were the columns quarried?',
    options: ['Tuscany', 'Greece', 'Egypt'],
    answerIndex: 2,
    explanation: 'They travelled down the Nile, across the Mediterranean and up the Tiber.',
  },
};

const doors: DemoStop = {
  id: 'af7eb3d3-1174-44b3-8569-dcf5466d29e8',
  number: 2,
  title: 'The bronze doors',
  directions: 'At the back of the porch. Stand to one side of the queue.',
  audioFile: 'pantheon/doors.mp3',
  text: `These bronze doors are about seven and a half metres high, and they are among the oldest in Rome.

Most of the city's temples were pulled apart for their stone. So why is this one still here? Because in about the year six hundred and nine, the emperor in Constantinople gave it to the pope, and the pope made it a church. It has been one ever since.

As you cross the threshold, try something. Keep your eyes on the floor for twenty steps. Then look up.`,
  photos: [
    {
      file: 'pantheon/doors.webp',
      caption: 'The studded bronze doors, ajar beneath their lattice',
    },
  ],
  callouts: [
    {
      kind: 'history',
      text: 'The church’s name is Santa Maria ad Martyres. Mass is still said here, so keep your voice low.',
    },
    {
      kind: 'look_for',
      text: 'The lattice above the doors lets air pass even when they are shut.',
    },
  ],
  quiz: null,
};

const dome: DemoStop = {
  id: '714c4228-64a2-4676-840b-a03d6a0276bd',
  number: 3,
  title: 'The dome',
  directions: 'Inside, a few steps from the doors.',
  audioFile: 'pantheon/dome.mp3',
  text: `After nineteen centuries, this is still the largest dome of unreinforced concrete in the world. There is no steel in it at all.

It stands because it gets lighter as it rises. At the bottom, it is six metres thick, and packed with broken brick. At the top, it is little more than one metre, and mixed with frothy volcanic stone. Those sunken squares, the coffers, save still more weight.

The room is as tall as it is wide. A ball forty-three metres across would fit inside, and just touch the floor.`,
  photos: [
    { file: 'pantheon/dome.webp', caption: 'A shaft of sun crosses the rotunda' },
    { file: 'pantheon/dome-coffers.webp', caption: 'The stepped coffers shrink as they climb' },
  ],
  callouts: [
    {
      kind: 'fun_fact',
      text: 'Each of the five rings has 28 coffers. Ancient mathematicians called 28 perfect, as it is the sum of its divisors: 1, 2, 4, 7 and 14.',
    },
  ],
  quiz: {
    question: 'What is the dome made of?',
    options: ['Marble', 'Concrete', 'Timber'],
    answerIndex: 1,
    explanation: 'Roman concrete, with lighter and lighter stone in the mix towards the top.',
  },
};

const oculus: DemoStop = {
  id: '7c4053d8-956e-487d-a4d6-bc8af56f7209',
  number: 4,
  title: 'The oculus',
  directions: 'Near the centre of the rotunda. Look straight up.',
  audioFile: 'pantheon/oculus.mp3',
  text: `No, there is no glass in it. There never was. The oculus, the eye, is almost nine metres wide, and it is the only window in the room.

If the sun is out, find the disc of light, and watch its edge for a minute. You are watching the Earth turn. In winter it stays high in the dome. In summer it reaches the floor.

And at midday, around the twenty-first of April, it falls on the doorway. That happens to be the birthday of Rome. An emperor who walked in just then would have been dressed in sunlight.`,
  photos: [
    { file: 'pantheon/oculus.webp', caption: 'Rose petals fall through the oculus at Pentecost' },
  ],
  callouts: [
    {
      kind: 'anecdote',
      text: 'At Pentecost, firefighters climb the dome and pour thousands of red rose petals through the oculus.',
    },
  ],
  quiz: {
    question: 'What does oculus mean in Latin?',
    options: ['Eye', 'Sun', 'Ring'],
    answerIndex: 0,
    explanation: 'The same word gives us ocular and binoculars.',
  },
};

const floor: DemoStop = {
  id: '29d0d347-36f4-4f4c-aa78-e7370d7860cd',
  number: 5,
  title: 'The marble floor',
  directions: 'Under the oculus. Take care after rain.',
  audioFile: 'pantheon/floor.mp3',
  text: `So what happens when it rains? It rains indoors. Look near the centre, and you will find small holes that drain the water away.

This floor is also a boast. The purple stone came from Egypt, the yellow from Tunisia, and the white with violet veins from Turkey. A Roman who crossed this room was walking across the empire.

Before you go, find the tomb of Raphael, on the left as you face the altar. He could have been buried anywhere in Rome. He asked for here.`,
  photos: [
    {
      file: 'pantheon/floor.webp',
      caption: 'Summer sun on circles and squares of porphyry, granite and yellow marble',
    },
  ],
  callouts: [
    {
      kind: 'history',
      text: 'Raphael died in 1520, aged 37. Two kings of Italy are buried here too.',
    },
    {
      kind: 'look_for',
      text: 'Circles and squares alternate like a chessboard. Many slabs have been replaced, but the pattern is the ancient one.',
    },
  ],
  quiz: null,
};

export const pantheon: DemoExperience = {
  id: '235a4894-fa51-44ff-9ef8-d35526d21d29',
  slug: 'pantheon',
  type: 'museum_guide',
  title: 'The Pantheon in Five Looks',
  description: `A false name over the door, a hole in the roof, and a record that has stood for nineteen centuries. Five short stories take you from the piazza to the middle of the floor.

This is an independent guide, so its numbers are not on the walls. Start outside with 1, and follow the hint on each stop.`,
  language: 'en',
  city: 'Rome',
  venue: { name: 'Pantheon', position: { lat: 41.89861, lng: 12.47687 } },
  coverFile: 'pantheon/cover.webp',
  creator: { displayName: 'Marco Bellandi' },
  exclusive: false,
  narrator: 'rms',
  pronunciations: { oculus: 'ock you luss', Raphael: 'Rafael' },
  stops: [portico, doors, dome, oculus, floor],
  reviews: [
    createReview(
      'Farah Haddad',
      5,
      4,
      'Did the twenty steps with my eyes down. Looked up. Actually gasped.',
    ),
    createReview(
      'Tom Ellery',
      5,
      11,
      'Short enough that you spend your time looking at the building and not at your phone.',
    ),
    createReview(
      'Giulia Conti',
      5,
      23,
      'I grew up ten minutes away and had never noticed the drains in the floor.',
    ),
    createReview(
      'Lars Nyberg',
      4,
      37,
      'Very good. Play the first two while you are still in the queue.',
    ),
    createReview(
      'Min-jun Seo',
      5,
      52,
      'It rained during our visit, so number 5 came with a live demonstration.',
    ),
    createReview(
      'Dolores Quinn',
      4,
      75,
      'Lovely on the Romans. I would have liked a stop on the chapels as well.',
    ),
    createReview('Mateo Ferrer', 5, 96, ''),
    createReview(
      'Anya Petrova',
      4,
      120,
      'Crowded and echoing at midday, so bring proper earphones.',
    ),
    createReview('Theo Baptiste', 5, 149, 'I pour concrete for a living. Humbling.'),
  ],
};
