import type { ScreenProps } from '@/ui/navigation';

export function WriteScreen(_: ScreenProps<'Write'>): null {
  return null;
}
