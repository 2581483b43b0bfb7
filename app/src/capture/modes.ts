import { navigator, type CaptureMode } from '@/ui/navigation';

export const MODES = ['speak', 'film', 'type'] as const satisfies CaptureMode[];

export const MODE_ICONS: Record<CaptureMode, string> = {
  speak: 'microphone',
  film: 'video',
  type: 'pencil',
};

/** From within Daily 20. */
export const captureBy = (mode: CaptureMode): void =>
  navigator.setParams({ mode, draft: undefined });
