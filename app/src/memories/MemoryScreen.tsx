import type { ScreenProps } from '@/ui/navigation';

export function MemoryScreen(_: ScreenProps<'Memory'>): null {
  return null;
}
