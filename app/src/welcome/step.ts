// The onboarding step follows from what is stored, so it resumes wherever it was left.
import { usePreferences } from '@/journal/preferences';
import { useSession } from '@/journal/session';
import { useJournal } from '@/journal/store';

type Step = 'tour' | 'signIn' | 'offer' | 'avatar' | 'places' | 'done';

export function useWelcomeStep(): Step {
  const tourSeen = usePreferences((preferences) => preferences.tourSeen);
  const signedIn = useSession((session) => session.scope !== null);
  const offered = useSession((session) => session.offer !== null);
  const missing = useJournal(({ avatar, homes }) =>
    !avatar ? 'avatar' : !homes ? 'places' : 'done',
  );
  if (signedIn) return missing;
  if (offered) return 'offer';
  return tourSeen ? 'signIn' : 'tour';
}

export const useIsOnboarded = (): boolean => useWelcomeStep() === 'done';
