import '@expo/metro-runtime';

import { LogBox } from 'react-native';

import { registerApp } from '@/registerApp';
import { createFakeBilling } from '@test/fakeBilling';

import { apiUrl } from './apiUrl';
import { DemoAccounts } from './DemoAccounts';

// Expo Go warns that it has no remote notifications; the app reads only the permission.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

registerApp({ apiUrl, billing: createFakeBilling(), SignInAccessory: DemoAccounts });
