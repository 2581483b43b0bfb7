// What Home has to offer besides today's question. Each hook gives a ready card, or null.
import { useCallback, useState, type ReactElement } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useAwardOffer } from '@/achievements/useAwardOffer';
import { useLetterOffer } from '@/capsules/useLetterOffer';
import { usePastOffer } from '@/past/usePastOffer';
import { useNameOffer } from '@/people/useNameOffer';
import { useReminderOffer } from '@/reminders/useReminderOffer';
import { useWeekOffer } from '@/week/useWeekOffer';

type Offer = ReactElement | null;

/** The most pressing first: capsule, badge, reminder, week, a name, the past. */
function useOffers(): Offer[] {
  return [
    // One hook a line.
    useLetterOffer(),
    useAwardOffer(),
    useReminderOffer(),
    useWeekOffer(),
    useNameOffer(),
    usePastOffer(),
  ];
}

/** One offer at a time. Once it has been answered, the next waits for the next visit to Home. */
export function Offers(): Offer {
  const offers = useOffers();
  const [shown, setShown] = useState(-1);
  useFocusEffect(useCallback(() => setShown(-1), []));
  const first = offers.findIndex(Boolean);
  const wasAnswered = shown >= 0 && !offers[shown];
  if (!wasAnswered && first !== shown) setShown(first);
  return wasAnswered ? null : (offers[first] ?? null);
}
