import type { ReactElement } from 'react';
import { fixSpeech, useSpeechSupport } from '@/permissions/useSpeechSupport';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';

/** Says so where this device cannot turn speech into text. */
export function SpeechNotice(): ReactElement | null {
  const support = useSpeechSupport();
  if (support === 'absent') return <Hint>{t('capture.noRecognition')}</Hint>;
  if (support === 'downloading') return <Hint>{t('permissions.speech.downloading')}</Hint>;
  if (support !== 'downloadable') return null;
  return (
    <Notice
      icon="text-recognition"
      text={t('capture.noModel')}
      actions={[{ label: t('capture.setUp'), onPress: () => void fixSpeech().catch(notifyError) }]}
    />
  );
}
