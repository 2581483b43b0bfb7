const address = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8420';

/** Set when the app is built or started, because a phone has no origin of its own. */
export const SERVER_URL: string = address.replace(/\/$/, '');
