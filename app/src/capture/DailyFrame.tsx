import type { ReactElement, ReactNode } from 'react';
import { useLatest } from '@/async/useLatest';
import { useScope } from '@/journal/scope';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { InBar } from '@/ui/InBar';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { changeDraft } from './captureDrafts';
import { DayChoice } from './DayChoice';
import { dateOf, hasContent, isKept, movedTo, type CaptureDraft } from './draft';
import { ModeSwitch } from './ModeSwitch';
import { Question } from './Question';

interface Props {
  draft: CaptureDraft;
  canSave: boolean;
  onSave: () => void;
  error: string | null;
  /** Holds the mode while it records. */
  locked?: boolean;
  children: ReactNode;
}

/** What the three modes share: Save, the switch between them, the day and the question. */
export function DailyFrame({
  draft,
  canSave,
  onSave,
  error,
  locked = false,
  children,
}: Props): ReactElement {
  const scope = useScope();
  const date = dateOf(draft, useToday());
  // These keep their identity, so that a keystroke redraws neither row.
  const moveTo = useLatest(
    (day: string) => void changeDraft(scope, draft, movedTo(draft, day, new Date())),
  );
  const ask = useLatest((question: string | null) => void changeDraft(scope, draft, { question }));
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
      {/* Under large text, the field and the shutter keep their room. */}
      <InBar>
        <ModeSwitch current={draft.mode} locked={locked} />
        <DayChoice date={date} onChange={moveTo} />
        <Question question={draft.question} date={date} onChange={ask} />
      </InBar>
      {children}
      {!locked && hasContent(draft) && !isKept(draft) && (
        <Notice icon="content-save-alert-outline" text={t('capture.notKept')} />
      )}
    </Screen>
  );
}
