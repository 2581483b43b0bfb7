// What the past self says, and can be asked, with no model.
import { answerTo, sourceOf, type Part } from '@core/chat/answer';
import { replyRestingOn, type Reply } from '@core/chat/dependence';
import { intentOf, type Intent } from '@core/chat/intent';
import { dayOfMonth, monthNumberOf } from '@core/days';
import { LIMITS } from '@core/limits';
import { mostOftenWith, needsItsQuestion, type Recap } from '@core/recap/recap';
import { t } from '@/strings';
import { listOf } from '@/strings/listOf';
import { formatMonthName } from '@/ui/dates';

function describe(part: Part): string {
  switch (part.kind) {
    case 'quotation': {
      const { date, question } = part.told.memory;
      const day = `${formatMonthName(monthNumberOf(date))} ${dayOfMonth(date)}`;
      return t(needsItsQuestion(part.told) ? 'chat.answered' : 'chat.quotation', {
        day,
        question: question ?? '',
        text: part.sentence,
      });
    }
    case 'thread': {
      const { word, days: count } = part.thread;
      const [from, to] = [part.thread.from, part.thread.to]
        .map(monthNumberOf)
        .map(formatMonthName) as [string, string];
      return t(from === to ? 'chat.threadInMonth' : 'chat.thread', { from, to, word, count });
    }
    case 'tones': {
      const counts = (['bright', 'heavy'] as const)
        .filter((tone) => part[tone] > 0)
        .map((tone) => t(`chat.${tone}`, { count: part[tone] }));
      return t('chat.tones', {
        memories: t('common.memories', { count: part.all }),
        counts: listOf(counts),
      });
    }
    case 'company':
      return t('chat.company', { names: listOf(part.people.map(({ name }) => name)) });
  }
}

const NOTHING = { bright: 'chat.nothingBright', heavy: 'chat.nothingHeavy' } as const;

export function replyFromRecap(intent: Intent, recap: Recap): Reply {
  // A sentence that does not fit is left out, and never cut.
  let room: number = LIMITS.chatMessage;
  const parts = answerTo(intent, recap).filter((part) => {
    const length = describe(part).length + 2;
    const fits = length <= room && sourceOf(part).every(({ sentence }) => sentence.length <= room);
    if (fits) room -= length;
    return fits;
  });
  const { asks } = intent;
  const text =
    parts.map(describe).join('\n\n') ||
    t(asks === 'bright' || asks === 'heavy' ? NOTHING[asks] : 'chat.nothing');
  return replyRestingOn(
    text,
    parts.flatMap(sourceOf).map(({ told, sentence }) => ({ memory: told.memory, sentence })),
  );
}

/** Only those that the year can answer. */
export function suggestedQuestions(recap: Recap): string[] {
  const subjects = [
    ...recap.lines
      .flatMap(({ thread }) => thread ?? [])
      .sort((a, b) => b.strength - a.strength)
      .slice(0, 2)
      .map(({ word }) => word),
    ...mostOftenWith(recap)
      .slice(0, 1)
      .map(({ name }) => name),
  ];
  return [
    t('chat.suggested.events'),
    t('chat.suggested.bright'),
    ...subjects.map((subject) => t('chat.suggested.about', { subject })),
    t('chat.suggested.company'),
  ].filter((question) => {
    const intent = intentOf(question, recap);
    return intent && answerTo(intent, recap).length > 0;
  });
}
