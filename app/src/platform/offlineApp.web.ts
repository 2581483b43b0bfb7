import { logged } from './log';

export function keepAppOffline(): void {
  // Where a browser refuses, the app works as before but needs the server to open.
  navigator.serviceWorker?.register('/sw.js').catch(logged('keep the app for offline'));
}
