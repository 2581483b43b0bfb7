import type { ScreenProps } from '@/ui/navigation';

export function SharedMemoryScreen(_: ScreenProps<'SharedMemory'>): null {
  return null;
}
