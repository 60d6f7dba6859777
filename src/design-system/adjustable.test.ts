import { expect, it } from 'vitest';

import { getAdjustableProps } from './adjustable';

it("gives iOS the only role name that maps to VoiceOver's adjustable trait", () => {
  const { role, accessibilityRole } = getAdjustableProps({
    label: 'Rating',
    min: 0,
    max: 5,
    value: 3,
    valueText: '3 stars',
    onStep: () => {},
  });
  expect(role ?? accessibilityRole).toBe('adjustable');
});
