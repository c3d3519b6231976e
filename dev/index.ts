import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/screens/root/registerApp';

import { createBrowserServices } from './browser/browserServices';
import { createPhoneServices } from './phoneServices';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
