// A signed-in scope for tests, on the fake disk.
import { openScope, ScopeContext } from '@/journal/scope';

export const sampleAccount = (id) => ({
  id,
  contact: `${id}@example.com`,
  displayName: '',
  createdAt: '2026-01-01T00:00:00.000Z',
  trialEndsAt: '2099-01-01T00:00:00.000Z',
  plan: 'trial',
  musicSubscriber: false,
  backupOn: true,
  aiConsent: false,
  friendCode: 'SAMPLE00',
});

/** The one that was opened last. */
export let scope;

/** As a launch does. The scope before it is left as a killed app leaves it, so end it to sign out. */
export async function openTestScope(journalId, token = null) {
  scope = await openScope(sampleAccount(journalId), journalId, token);
  return scope;
}

/** Options for `render` and `renderHook`. */
export const inScope = {
  wrapper: ({ children }) => <ScopeContext value={scope}>{children}</ScopeContext>,
};
