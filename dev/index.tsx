import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { unavailableBilling } from '@/services/billing';

import { apiUrl } from './apiUrl';
import { DemoAccounts } from './DemoAccounts';

registerApp({ apiUrl, billing: unavailableBilling, SignInAccessory: DemoAccounts });
