import type { Memory } from '@core/records';
import type { CaptureMode } from '@/ui/navigation';

export const MODES = ['speak', 'film', 'type'] as const satisfies CaptureMode[];

export const MODE_ICONS: Record<CaptureMode, string> = {
  speak: 'microphone',
  film: 'video',
  type: 'pencil',
};

export const MODE_KINDS = {
  speak: 'voice',
  film: 'video',
  type: 'text',
} as const satisfies Record<CaptureMode, Memory['kind']>;
