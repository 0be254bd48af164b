import { registerApp } from '@/registerApp';
import { unavailableBilling } from '@/services/billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');

registerApp({ apiUrl, billing: unavailableBilling });
