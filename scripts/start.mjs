await import('./setup.mjs');
await import('../dist/server/main.mjs');
