import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import type { CaptureMode } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { ModeSwitch } from './ModeSwitch';
import { promptFor } from './prompts';

interface Props {
  mode: CaptureMode;
  canSave: boolean;
  onSave: () => void;
  error: string | null;
  /** Holds the mode while it records. */
  locked?: boolean;
  children: ReactNode;
}

/** What the three modes share: Save, the switch between them, and the prompt. */
export function DailyFrame({
  mode,
  canSave,
  onSave,
  error,
  locked = false,
  children,
}: Props): ReactElement {
  // Midnight must not swap the question under someone who is answering it.
  const [prompt] = useState(() => promptFor(useClock.getState().today));
  return (
    <Screen
      scroll
      title={t('capture.title')}
      leave="close"
      actions={
        <Button mode="contained" disabled={!canSave} onPress={onSave}>
          {t('common.save')}
        </Button>
      }>
      <ErrorText>{error}</ErrorText>
      <ModeSwitch current={mode} locked={locked} />
      <PixelText role="heading" aria-level={2} style={styles.prompt}>
        {prompt}
      </PixelText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { textAlign: 'center' } });
