import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createFakeBilling } from '@test/fakeBilling';

import { apiUrl } from './apiUrl';
import { DemoAccounts } from './DemoAccounts';

registerApp({ apiUrl, billing: createFakeBilling(), SignInAccessory: DemoAccounts });
