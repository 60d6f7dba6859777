import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { CobbletaleApp } from '@/providers/CobbletaleApp';
import { createRuntime } from '@/runtime/createRuntime';
import { createPhoneServices } from '@/services/phone/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the Cobbletale server');

const runtime = createRuntime(createPhoneServices(), apiUrl);

registerRootComponent(() => createElement(CobbletaleApp, { runtime }));
