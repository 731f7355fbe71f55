import { dateOf, timeOf, type LocalDate, type LocalDateTime } from '@kursiva/core/rules/dates';
import type { Language } from '@kursiva/core/rules/language';
import { formatLira, sumKurus } from '@kursiva/core/rules/money';
import type { LessonTopic } from '../../../db/tables/messages';

interface Sender {
  name: string;
  language: Language;
}

interface LessonWords {
  who: string;
  when: string;
  formerly: string;
  count: number;
}

interface Wording {
  lesson: Record<LessonTopic, (words: LessonWords) => string>;
  due(who: string, amount: string, date: string, dates: number): string;
  overdue(who: string, amount: string, date: string, dates: number): string;
  invitation(code: string, link: string): string;
}

const WORDING: Record<Language, Wording> = {
  tr: {
    lesson: {
      upcoming: ({ who, when }) => `${who} için ders hatırlatması: ${when}.`,
      cancelled: ({ who, when, count }) =>
        count > 1
          ? `${who} için ${count} ders iptal edildi. İlki: ${when}.`
          : `${who} için ${when} dersi iptal edildi.`,
      moved: ({ who, when, formerly, count }) =>
        count > 1
          ? `${who} için ${count} dersin zamanı değişti. İlki: ${formerly} yerine ${when}.`
          : `${who} için ders zamanı değişti: ${formerly} yerine ${when}.`,
      restored: ({ who, when, count }) =>
        count > 1
          ? `${who} için ${count} dersin iptali geri alındı. İlki: ${when}.`
          : `${who} için ${when} dersinin iptali geri alındı, ders yapılacak.`,
    },
    due: (who, amount, date, dates) =>
      `${who} için ${amount} ödemeniz var. ${dates > 1 ? 'En yakın son' : 'Son'} ödeme tarihi: ${date}.`,
    overdue: (who, amount, date, dates) =>
      `${who} için ${amount} gecikmiş ödemeniz var. ${dates > 1 ? 'En eski son' : 'Son'} ödeme tarihi: ${date}.`,
    invitation: (code, link) => `Kursiva davet kodunuz: ${code} ${link}`,
  },
  en: {
    lesson: {
      upcoming: ({ who, when }) => `Lesson reminder for ${who}: ${when}.`,
      cancelled: ({ who, when, count }) =>
        count > 1
          ? `${count} lessons for ${who} are cancelled, starting with ${when}.`
          : `The lesson for ${who} on ${when} is cancelled.`,
      moved: ({ who, when, formerly, count }) =>
        count > 1
          ? `${count} lessons for ${who} have moved, the first from ${formerly} to ${when}.`
          : `The lesson for ${who} has moved from ${formerly} to ${when}.`,
      restored: ({ who, when, count }) =>
        count > 1
          ? `${count} cancelled lessons for ${who} are back on, starting with ${when}.`
          : `The cancelled lesson for ${who} on ${when} is back on.`,
    },
    due: (who, amount, date, dates) =>
      `${amount} for ${who} is due${dates > 1 ? ', starting' : ''} on ${date}.`,
    overdue: (who, amount, date, dates) =>
      `${amount} for ${who} is overdue. ${dates > 1 ? 'The oldest part' : 'It'} was due on ${date}.`,
    invitation: (code, link) => `Your Kursiva invite code: ${code} ${link}`,
  },
};

const formatsFor = (locale: string) => ({
  names: new Intl.ListFormat(locale),
  date: new Intl.DateTimeFormat(locale, { timeZone: 'UTC', dateStyle: 'long' }),
  day: new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
    weekday: 'long',
  }),
});

const FORMATS = { tr: formatsFor('tr-TR'), en: formatsFor('en-GB') };

const signed = (sender: Sender, ...sentences: string[]) => `${sender.name}: ${sentences.join(' ')}`;

export interface LessonFacts {
  studentNames: string[];
  start: LocalDateTime;
  formerStart: LocalDateTime;
  count: number;
}

export function lessonText(sender: Sender, topic: LessonTopic, facts: LessonFacts): string {
  const { names, day } = FORMATS[sender.language];
  const written = (start: LocalDateTime) =>
    `${day.format(new Date(dateOf(start)))} ${timeOf(start)}`;
  const sentence = WORDING[sender.language].lesson[topic]({
    who: names.format(new Set(facts.studentNames)),
    when: written(facts.start),
    formerly: written(facts.formerStart),
    count: facts.count,
  });
  return signed(sender, sentence);
}

export interface Debt {
  studentName: string;
  owedKurus: number;
  dueDate: LocalDate;
}

/** One sentence for what is overdue and one for what is coming. `debts` are oldest first. */
export function debtText(sender: Sender, debts: readonly Debt[], today: LocalDate): string {
  const { names, date } = FORMATS[sender.language];
  const sentences = (['overdue', 'due'] as const).flatMap((stage) => {
    const part = debts.filter((debt) => debt.dueDate < today === (stage === 'overdue'));
    if (!part[0]) return [];
    return WORDING[sender.language][stage](
      names.format(new Set(part.map((debt) => debt.studentName))),
      // The lira sign is outside the SMS alphabet, and would cut each part to 70 characters.
      `${formatLira(sumKurus(part, (debt) => debt.owedKurus))} TL`,
      date.format(new Date(part[0].dueDate)),
      new Set(part.map((debt) => debt.dueDate)).size,
    );
  });
  return signed(sender, ...sentences);
}

export const invitationText = (sender: Sender, code: string, link: string): string =>
  signed(sender, WORDING[sender.language].invitation(code, link));
