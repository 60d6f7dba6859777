import { alamoToHaight as walk } from '../../dev/demo/experiences/alamoToHaight';
import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import type { ScreenCase } from './screenCase';

const stop = walk.stops.find(({ quiz, callouts }) => quiz && callouts.length > 0)!;

const walkEditor = { login: 'creator', params: { id: walk.id } } as const;
const stopEditor = { login: 'creator', params: { id: walk.id, stopId: stop.id } } as const;
const museumEditor = { login: 'institution', params: { id: museum.id } } as const;

export const CREATOR_CASES: ScreenCase[] = [
  {
    route: '(tabs)/library',
    state: 'creations',
    login: 'creator',
    params: { tab: 'creations' },
    expectedTexts: ['Made by you', walk.title],
  },
  {
    route: '(tabs)/library',
    state: 'just published',
    login: 'creator',
    params: { tab: 'creations', publishedId: walk.id },
    expectedTexts: ['Your walk is live'],
  },
  { route: 'create/index', state: 'a guest', expectedTexts: ['Sign in to create'] },
  { route: 'create/index', login: 'creator', expectedTexts: ['What will you make?'] },
  {
    route: 'create/index',
    state: 'a new draft',
    login: 'listener',
    buttons: [/^Route/],
    expectedTexts: ['Add a cover'],
  },
  { ...walkEditor, route: 'create/[id]/index', expectedTexts: ['Change cover', 'English'] },
  { ...walkEditor, route: 'create/[id]/language', expectedTexts: ['English'] },
  {
    ...museumEditor,
    route: 'create/[id]/venue',
    expectedTexts: [/^Mark the entrance/],
    expectedTestIds: ['native-marker'],
  },
  { ...walkEditor, route: 'create/[id]/stops', expectedTexts: [walk.stops[0]!.title] },
  {
    ...walkEditor,
    route: 'create/[id]/map',
    expectedTexts: ['Hold the map to drop a pin'],
    expectedTestIds: ['native-polyline'],
  },
  { ...walkEditor, route: 'create/[id]/preview', expectedTexts: [walk.title, 'All passed'] },
  { ...walkEditor, route: 'create/[id]/counts', expectedTexts: ['No listeners yet', walk.title] },
  { ...stopEditor, route: 'create/[id]/stop/[stopId]/index', expectedTexts: ['Audio ready'] },
  {
    ...stopEditor,
    route: 'create/[id]/stop/[stopId]/index',
    state: 'recording',
    buttons: ['Record a new take'],
    expectedTexts: ['Recording', '0:07'],
  },
  {
    ...stopEditor,
    route: 'create/[id]/stop/[stopId]/pin',
    expectedTexts: ['Tap the map to move the pin'],
    expectedTestIds: ['native-circle'],
  },
  {
    ...stopEditor,
    route: 'create/[id]/stop/[stopId]/photos',
    expectedTexts: [/^The first photo helps/],
  },
  { ...stopEditor, route: 'create/[id]/stop/[stopId]/callouts', expectedTexts: ['Call-out 1'] },
  { ...stopEditor, route: 'create/[id]/stop/[stopId]/quiz', expectedTexts: ['Remove the quiz'] },
  {
    ...stopEditor,
    route: 'create/[id]/stop/[stopId]/directions',
    expectedTexts: [/^Listeners read this/],
  },
  { ...museumEditor, route: 'experience/[id]/print', expectedTexts: [museum.title, 'Stop labels'] },
];
