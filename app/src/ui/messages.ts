// Any code can ask or tell the user something. `MessageHost` shows it.
import { create } from 'zustand';
import { logFailure } from '@/platform/log';
import { t } from '@/strings';
import { describeError } from './describeError';

interface Choice<Answer> {
  label: string;
  answer: Answer;
  destructive?: boolean;
}

interface Question<Answer> {
  title: string;
  message?: string;
  choices: Choice<Answer>[];
}

interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface Messages {
  questions: (Question<unknown> & { settle: (answer: unknown) => void })[];
  notice: Notice | null;
}

export const useMessages = create<Messages>(() => ({ questions: [], notice: null }));

/** Resolves with the chosen answer, or null if the dialog is dismissed. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const waiting = {
      ...question,
      settle(answer: unknown): void {
        useMessages.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== waiting),
        }));
        resolve(answer as Answer | null);
      },
    };
    useMessages.setState(({ questions }) => ({ questions: [...questions, waiting] }));
  });
}

export async function confirm({
  action,
  destructive,
  ...text
}: {
  title: string;
  message?: string;
  action: string;
  destructive?: boolean;
}): Promise<boolean> {
  const choices = [
    { label: t('common.cancel'), answer: false },
    { label: action, answer: true, destructive },
  ];
  return (await ask({ ...text, choices })) === true;
}

/** A dialog that stays until it has been read. */
export async function inform(title: string, message: string): Promise<void> {
  await ask({ title, message, choices: [{ label: t('common.ok'), answer: true }] });
}

/** A snackbar. */
export function notify(text: string, action?: Notice['action']): void {
  useMessages.setState({ notice: { text, action } });
}

export function notifyError(error: unknown): void {
  logFailure('an action', error);
  notify(describeError(error));
}

/** Dismisses all that is showing or waiting, since it may name what one account wrote. */
export function dismissMessages(): void {
  for (const { settle } of useMessages.getState().questions) settle(null);
  useMessages.setState({ notice: null });
}
