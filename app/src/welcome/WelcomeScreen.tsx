import { useCallback, useState, type ReactElement } from 'react';
import { AvatarScreen } from '@/avatar/AvatarScreen';
import { RestoreScreen } from '@/backup/RestoreScreen';
import { useJournal } from '@/journal/store';
import { PlacesScreen } from '@/places/PlacesScreen';
import { JournalOffer } from './JournalOffer';
import { SignInScreen } from './SignInScreen';
import { useWelcomeStep } from './step';
import { Tour } from './Tour';

export function WelcomeScreen(): ReactElement {
  const step = useWelcomeStep();
  const journal = useJournal((state) => state.journal);
  const [restored, setRestored] = useState<typeof journal>(null);
  const finishRestore = useCallback(() => setRestored(journal), [journal]);
  if (step === 'tour') return <Tour />;
  if (step === 'signIn') return <SignInScreen />;
  if (step === 'offer') return <JournalOffer />;
  // A journal without an avatar is new only once the server has said that it has no backup.
  if (restored !== journal) return <RestoreScreen onDone={finishRestore} />;
  return step === 'avatar' ? <AvatarScreen onboarding /> : <PlacesScreen onboarding />;
}
