import { endpoints } from '@cobbletale/domain';

import { castro } from '../../dev/demo/experiences/castro';
import { navigationMuseum } from '../../dev/demo/experiences/navigationMuseum';
import { TEST_LOGINS } from '../../dev/demo/testLogins';
import type { ScreenCase } from './screenCase';

export const ACCOUNT_CASES: ScreenCase[] = [
  { route: '(tabs)/account', state: 'a guest', expectedTexts: ['Sign in'] },
  {
    route: '(tabs)/account',
    login: 'unverified',
    expectedTexts: [TEST_LOGINS.unverified.displayName, 'Verify your e-mail'],
  },
  {
    route: '(tabs)/account',
    state: 'a new curator',
    buttons: [/^Request an institution profile/],
    expectedTexts: ['Join Cobbletale'],
  },
  { route: 'sign-in', expectedTexts: ['Your account'] },
  {
    route: 'sign-in',
    state: 'sign-up',
    params: { form: 'signUp' },
    expectedTexts: ['Join Cobbletale'],
  },
  { route: 'forgot-password', expectedTexts: ['Send the link'] },
  { route: 'reset', params: { code: 'unknown' }, expectedTexts: ['Save and sign in'] },
  { route: 'verify', params: { code: 'unknown' }, expectedTexts: ['This link no longer works'] },
  { route: 'settings/profile', login: 'listener', expectedTexts: ['Add a photo', 'Save'] },
  {
    route: 'settings/institution',
    login: 'listener',
    expectedTexts: ['Exhibition', 'Send request'],
  },
  { route: 'settings/email', login: 'unverified', expectedTexts: ['Save and send link'] },
  { route: 'settings/notifications', expectedTexts: ['Arriving at a stop'] },
  { route: 'settings/permissions', expectedTexts: ['Microphone', 'Allowed'] },
  {
    route: 'settings/delete-account',
    login: 'creator',
    expectedTexts: ['Unpublish them', 'Delete my account'],
  },
  { route: 'legal/credits', expectedTexts: ['OpenStreetMap'] },
  { route: 'legal/privacy', expectedTexts: ['Not linked to you'] },
  { route: 'legal/terms', expectedTexts: ['Community rules'] },
  {
    route: 'moderation',
    login: 'moderator',
    prepare: ({ api }) =>
      api.call(endpoints.createReport, {
        body: { targetType: 'experience', targetId: castro.id, reason: 'wrong' },
      }),
    expectedTexts: [castro.title, 'Hide', 'Dismiss'],
  },
  {
    route: 'settings/institution',
    state: 'creating a guide',
    login: 'institution',
    buttons: ['Create a guide'],
    expectedTexts: ['Add a cover', 'Venue on the map'],
  },
  {
    route: 'experience/[id]/hide',
    login: 'moderator',
    params: { id: castro.id },
    expectedTexts: [castro.title, 'Copyright', 'Hide'],
  },
  {
    route: 'experience/[id]/hide',
    state: 'after an appeal',
    login: 'moderator',
    params: { id: castro.id, stage: 'appealed' },
    expectedTexts: ['Keep hidden'],
  },
  {
    route: 'experience/[id]/appeal',
    login: 'creator',
    params: { id: castro.id },
    expectedTexts: [castro.title, 'Send to a moderator'],
  },
  {
    route: 'create/[id]/counts',
    state: 'one listener',
    login: 'institution',
    params: { id: navigationMuseum.id },
    prepare: ({ api }) =>
      api.call(endpoints.sendDiagnostics, {
        body: { events: [{ kind: 'started', experienceId: navigationMuseum.id }] },
      }),
    expectedTexts: [navigationMuseum.title, 'visit', 'Stop by stop'],
  },
  {
    route: 'institution/[id]/decline',
    login: 'moderator',
    params: { id: 'unknown' },
    expectedTexts: ['Decline request'],
  },
];
