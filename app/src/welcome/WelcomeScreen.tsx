import { useState, type ReactElement } from 'react';
import { AvatarScreen } from '@/avatar/AvatarScreen';
import { RestoreScreen } from '@/backup/RestoreScreen';
import { PlacesScreen } from '@/places/PlacesScreen';
import { JournalOffer } from './JournalOffer';
import { SignInScreen } from './SignInScreen';
import { useWelcomeStep } from './step';
import { Tour } from './Tour';

export function WelcomeScreen(): ReactElement {
  const step = useWelcomeStep();
  const [restored, setRestored] = useState(false);
  if (step === 'tour') return <Tour />;
  if (step === 'signIn') return <SignInScreen />;
  if (step === 'offer') return <JournalOffer />;
  // A journal without an avatar is new only once the server has said that it has no backup.
  if (!restored) return <RestoreScreen onDone={() => setRestored(true)} />;
  return step === 'avatar' ? <AvatarScreen onboarding /> : <PlacesScreen onboarding />;
}
