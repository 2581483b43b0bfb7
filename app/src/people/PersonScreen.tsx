import type { ScreenProps } from '@/ui/navigation';

export function PersonScreen(_: ScreenProps<'Person'>): null {
  return null;
}
