import Constants from 'expo-constants';

const DEMO_PORT = 3000;

/** `SERVER_URL` at build time; in development, the demo on the machine that serves the bundle. */
export const serverUrl: string =
  Constants.expoConfig?.extra?.serverUrl?.replace(/\/$/, '') ??
  `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEMO_PORT}`;
