import '@expo/metro-runtime';

import { registerApp } from '@/providers/registerApp';
import { createPhoneServices } from '@/services/phone/phoneServices';

registerApp(createPhoneServices());
