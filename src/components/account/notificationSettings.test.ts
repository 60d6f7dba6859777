import { expect, it } from 'vitest';

import { listNotificationSettings } from './notificationSettings';

it('offers only the arrival switch in a build without a push service', () => {
  expect(listNotificationSettings({})).toEqual(['notifyOnArrival']);
});
