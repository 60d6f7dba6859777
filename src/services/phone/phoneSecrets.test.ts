import { setItemAsync } from 'expo-secure-store';
import { expect, it, vi } from 'vitest';

import { phoneSecrets } from './phoneSecrets';

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: vi.fn(),
}));

it('stores a secret that is readable while the phone is locked', async () => {
  await phoneSecrets.write('token', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
