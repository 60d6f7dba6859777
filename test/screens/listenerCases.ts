import type { Transport } from '@/services/transport';

import { alamoToHaight as walk } from '../../dev/demo/experiences/alamoToHaight';
import { navigationMuseum as museum } from '../../dev/demo/experiences/navigationMuseum';
import {
  arriveAtWalkStop,
  downloadWalk,
  finishStoryAsFamily,
  playWalkStop,
  startTour,
  walkStop,
} from './listenerSteps';
import type { ScreenCase } from './screenCase';

const museumStop = museum.stops[0]!;
const [newestReview] = [...walk.reviews].sort((first, second) => first.ageDays - second.ageDays);

const failRequest = () => Promise.reject(new Error('The network is unreachable'));
const offlineTransport: Transport = { send: failRequest, upload: failRequest };

export const LISTENER_CASES: ScreenCase[] = [
  {
    route: 'onboarding',
    prepare: ({ settings }) => settings.update({ hasSeenOnboarding: false }),
    expectedTexts: ['Stories where they happened'],
  },
  { route: '(tabs)/index', expectedTexts: [walk.title] },
  {
    route: '(tabs)/index',
    state: 'offline',
    services: { transport: offlineTransport },
    expectedTexts: ["You're offline — showing downloads"],
  },
  {
    route: '(tabs)/index',
    state: 'filters',
    buttons: ['Filters'],
    expectedTexts: ['Duration, at most'],
  },
  { route: 'city', expectedTexts: ['Pick a city'] },
  { route: '(tabs)/map', expectedTexts: ['Museums'], expectedTestIds: ['native-marker'] },
  {
    route: '(tabs)/map',
    state: 'without a map key',
    services: { MapView: null },
    expectedTexts: [/^\d+ mi$/],
  },
  { route: '(tabs)/library', expectedTexts: ['Nothing downloaded yet'] },
  {
    route: '(tabs)/library',
    state: 'a download',
    prepare: downloadWalk,
    expectedTexts: [walk.title, 'Ready offline'],
  },
  {
    route: '(tabs)/library',
    state: 'during a tour',
    params: { tab: 'progress' },
    prepare: playWalkStop,
    expectedTexts: [`Continue ${walk.title}`],
  },
  {
    route: 'experience/[id]/index',
    params: { id: walk.id },
    expectedTexts: [walk.title, `1. ${walkStop.title}`],
    expectedTestIds: ['native-polyline'],
  },
  {
    route: 'experience/[id]/index',
    state: 'a museum guide, to a moderator',
    login: 'moderator',
    params: { id: museum.id },
    expectedTexts: [`${museumStop.number}. ${museumStop.title}`],
  },
  {
    route: 'experience/[id]/index',
    state: 'without a map key',
    services: { MapView: null },
    params: { id: walk.id },
    expectedTexts: [walk.title],
  },
  {
    route: 'experience/[id]/reviews',
    state: 'in French',
    params: { id: walk.id },
    prepare: ({ settings }) => settings.update({ language: 'fr' }),
    expectedTexts: ['Les plus récents'],
    expectedLabels: [/il y a \d+ jours/],
  },
  {
    route: 'experience/[id]/reviews',
    params: { id: walk.id },
    expectedTexts: [walk.title],
    expectedLabels: [new RegExp(`^${newestReview!.authorName}`)],
  },
  {
    route: 'experience/[id]/review',
    login: 'unverified',
    params: { id: walk.id, stars: '4' },
    expectedTexts: [walk.title, 'Post review'],
  },
  {
    route: 'experience/[id]/report',
    login: 'listener',
    params: { id: walk.id },
    expectedTexts: [walk.title, 'Wrong or misleading'],
  },
  { route: 'e/[id]/index', params: { id: walk.id }, expectedTexts: [walk.title] },
  {
    route: 'e/[id]/[stop]',
    params: { id: museum.id, stop: String(museumStop.number) },
    expectedTexts: [museumStop.title],
  },
  {
    route: 'player/index',
    state: 'walking',
    prepare: (runtime) => startTour(runtime, walk),
    buttons: ['Ask me'],
    expectedTexts: [`Next: ${walkStop.title}`],
    expectedTestIds: ['native-marker'],
  },
  {
    route: 'player/index',
    state: 'a story',
    prepare: playWalkStop,
    expectedTexts: [walkStop.title],
  },
  {
    route: 'player/index',
    state: 'the stop list',
    prepare: playWalkStop,
    buttons: ['Stops'],
    expectedTexts: [`1. ${walkStop.title}`, 'End tour'],
  },
  {
    route: 'player/index',
    state: 'an arrival',
    prepare: arriveAtWalkStop,
    expectedTexts: ['You’ve arrived'],
  },
  {
    route: 'player/index',
    state: 'the family quiz',
    prepare: finishStoryAsFamily,
    expectedTexts: [walkStop.quiz!.question],
  },
  {
    route: 'player/index',
    state: 'the recap',
    prepare: (runtime) => finishStoryAsFamily(runtime).then(runtime.listening.endTour),
    expectedTexts: ['Thanks for listening'],
  },
  {
    route: 'player/index',
    state: 'the keypad',
    prepare: (runtime) => startTour(runtime, museum),
    expectedTexts: ['Find a number'],
  },
  {
    route: 'player/transcript',
    params: { stopId: walkStop.id },
    prepare: playWalkStop,
    expectedTexts: [walkStop.text.split('\n')[0]!],
  },
  {
    route: 'player/photo',
    params: { stopId: walkStop.id, index: '0' },
    prepare: playWalkStop,
    expectedTexts: [walkStop.photos[0]!.caption],
  },
  { route: '+not-found', expectedTexts: ['Nothing at this address'] },
];
