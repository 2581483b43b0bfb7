// What a browser gives the web twins: IndexedDB, Web Locks and BroadcastChannel, shared by its tabs.
import 'fake-indexeddb/auto';
import { deserialize, serialize } from 'node:v8';
import { IDBFactory } from 'fake-indexeddb';

export function installBrowserStorage() {
  const held = new Map();
  const channels = new Set();
  globalThis.indexedDB = new IDBFactory();
  globalThis.structuredClone = (value) => deserialize(serialize(value));
  globalThis.navigator ??= {};
  navigator.locks = {
    request(name, work) {
      const result = (held.get(name) ?? Promise.resolve()).then(work);
      held.set(
        name,
        result.catch(() => {}),
      );
      return result;
    },
  };
  globalThis.BroadcastChannel = class {
    listeners = new Set();
    constructor(name) {
      this.name = name;
      channels.add(this);
    }
    addEventListener = (_, listener) => this.listeners.add(listener);
    removeEventListener = (_, listener) => this.listeners.delete(listener);
    postMessage() {
      const others = [...channels].filter((other) => other !== this && other.name === this.name);
      setTimeout(() =>
        others.forEach((other) => other.listeners.forEach((listener) => listener())),
      );
    }
  };
}
