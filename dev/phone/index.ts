import '@expo/metro-runtime';

import { registerApp } from '@/providers/registerApp';
import { createPhoneServices } from '@/services/phone/phoneServices';

import { localPush } from '../push/localPush';

registerApp({ ...createPhoneServices(), push: localPush });
