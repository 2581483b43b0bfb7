import type { ScreenProps } from '@/ui/navigation';

export function DailyScreen(_: ScreenProps<'Daily'>): null {
  return null;
}
