// Everything that belongs to the signed-in account. Signing in opens it, and signing out ends it.
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Account } from '@core/api/account';
import { ServerClient } from '@/platform/server/client';
import { followContents, type Contents } from './contents';
import { DraftFiles } from './DraftFiles';
import { Journal } from './Journal';

export interface Scope {
  readonly account: StoreApi<Account>;
  readonly journal: Journal;
  readonly contents: StoreApi<Contents>;
  readonly drafts: DraftFiles;
  /** It has this account's token alone, and refuses every call once the scope has ended. */
  readonly server: ServerClient;
  readonly signal: AbortSignal;
  /** What features keep here through `perScope`. */
  readonly parts: Map<unknown, unknown>;
  onEnd(cleanUp: () => void): void;
  end(): void;
}

export async function openScope(
  account: Account,
  journalId: string,
  token: string | null,
): Promise<Scope> {
  const journal = await Journal.open(journalId);
  const ending = new AbortController();
  const { signal } = ending;
  const cleanUps = [() => journal.close()];
  signal.addEventListener('abort', () => cleanUps.forEach((cleanUp) => cleanUp()));
  return {
    account: createStore(() => account),
    journal,
    contents: await followContents(journal),
    drafts: new DraftFiles(journal, signal),
    server: new ServerClient(token, signal),
    signal,
    parts: new Map(),
    onEnd: (cleanUp) => (signal.aborted ? cleanUp() : void cleanUps.push(cleanUp)),
    end: () => ending.abort(),
  };
}

/** Gives each scope its own store, cache or task, made when it is first asked for. */
export function perScope<T>(make: (scope: Scope) => T): (scope: Scope) => T {
  return (scope) => {
    if (!scope.parts.has(make)) scope.parts.set(make, make(scope));
    return scope.parts.get(make) as T;
  };
}

export const storePerScope = <T>(initial: T): ((scope: Scope) => StoreApi<T>) =>
  perScope(() => createStore(() => initial));

export const ScopeContext = createContext<Scope | null>(null);

export function useScope(): Scope {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('No journal is open');
  return scope;
}

/** Follows one of the open scope's stores. */
export function useScoped<T>(storeOf: (scope: Scope) => StoreApi<T>): T;
export function useScoped<T, Part>(
  storeOf: (scope: Scope) => StoreApi<T>,
  select: (state: T) => Part,
): Part;
export function useScoped<T>(
  storeOf: (scope: Scope) => StoreApi<T>,
  select = (state: T): unknown => state,
): unknown {
  return useStore(storeOf(useScope()), select);
}
