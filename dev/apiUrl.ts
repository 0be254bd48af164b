import Constants from 'expo-constants';

const DEV_SERVER_PORT = 4000;

/** The computer that serves the bundle also runs the API, so a phone on its Wi-Fi needs no setting. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;

export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
