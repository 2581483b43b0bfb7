import { useState } from 'react';
import { Platform } from 'react-native';
import { LIMITS } from '@core/limits';
import { useScope } from '@/journal/scope';
import { attachmentOf, keepFiles, refusalOf } from '@/memories/picks';
import { useAccess } from '@/permissions/useAccess';
import { pickPhotos, takePhoto, type PickedMedia } from '@/platform/library/mediaPicker';
import { releasePick } from '@/platform/library/pickedFile';
import type { Permission } from '@/platform/permissions/permission';
import { t } from '@/strings';
import { useAction } from '@/ui/useAction';
import { changeDraft, latest } from './captureDrafts';
import type { CaptureDraft } from './draft';

/** One place is the recording's. */
const MOST_PHOTOS = LIMITS.mediaPerMemory - 1;

export interface PhotoAdding {
  pick: () => void;
  take: () => void;
  busy: boolean;
  refused: Permission | null;
  /** What was left out of the last pick, and why. */
  error: string | null;
}

export function usePhotos(draft: CaptureDraft): PhotoAdding {
  const scope = useScope();
  const library = useAccess('photos');
  // A browser takes the photo through its file chooser.
  const camera = useAccess(Platform.OS === 'web' ? 'photos' : 'camera');
  const [refusals, setRefusals] = useState<string[]>([]);

  async function add(picks: PickedMedia[]): Promise<void> {
    const { photos } = latest(scope, draft);
    const usable = picks.filter(
      (pick) =>
        !refusalOf(pick) && !photos.some(({ localId }) => localId && localId === pick.libraryId),
    );
    const fitting = usable.slice(0, MOST_PHOTOS - photos.length).map(attachmentOf);
    setRefusals([
      ...picks.flatMap((pick) => refusalOf(pick) ?? []),
      ...(fitting.length < usable.length ? [t('memories.full', { limit: MOST_PHOTOS })] : []),
    ]);
    await keepFiles(scope.journal, fitting);
    await changeDraft(scope, draft, {
      photos: [...latest(scope, draft).photos, ...fitting.map(({ ref }) => ref)],
    });
  }

  const { run, busy, error } = useAction(async (from: typeof library, get: typeof pickPhotos) => {
    const picks = (await from.ask()) ? await get() : [];
    await add(picks).finally(() => picks.forEach(({ uri }) => releasePick(uri)));
  });
  return {
    pick: () => void run(library, pickPhotos),
    take: () => void run(camera, takePhoto),
    busy,
    refused: library.refused ?? camera.refused,
    error: [...refusals, ...(error ? [error] : [])].join('\n') || null,
  };
}
