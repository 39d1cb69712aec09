import type { BoxTextRequest, TextRequest } from '@snackbox/core/commands/decision';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Language } from '@snackbox/core/records/language';
import type { PackingItem } from '@snackbox/core/rules/contents';
import { escapeUserText, getI18n } from '../locales/i18n';
import type { MailContent } from '../mail/mailer';

/** In UTF-16 code units, which is how an SMS counts an emoji too. */
const MAX_TEXT_LENGTH = 320;

export const MULTIPLICATION_SIGNS = ['×', 'x'] as const;
export type MultiplicationSign = (typeof MULTIPLICATION_SIGNS)[number];

interface TextStyle {
  readonly language: Language;
  readonly multiplicationSign: MultiplicationSign;
}

function formatDate(date: CalendarDate, language: Language): string {
  if (language === 'en') return date;
  // `new Date` reads `yyyy-mm-dd` as midnight in UTC.
  return new Date(date).toLocaleDateString(language, {
    timeZone: 'UTC',
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
}

function formatItem({ snack, count }: PackingItem, multiplicationSign: MultiplicationSign): string {
  return count > 1 ? `${snack.name} ${multiplicationSign}${count}` : snack.name;
}

/** Lists the first `listedCount` items by name, and the rest as a number. */
function formatBoxSentence(
  { childName, date, items }: BoxTextRequest,
  { language, multiplicationSign }: TextStyle,
  listedCount: number,
): string {
  const i18n = getI18n(language);
  const parts = items.slice(0, listedCount).map((item) => formatItem(item, multiplicationSign));
  if (listedCount < items.length) {
    const count = items.length - listedCount;
    parts.push(i18n._({ id: 'text.box.more', message: '+{count} more', values: { count } }));
  }
  return i18n._({
    id: 'text.box',
    message: "{childName}'s lunchbox for {date}: {contents}.",
    values: {
      childName: escapeUserText(childName),
      date: formatDate(date, language),
      contents: escapeUserText(parts.join(', ')),
    },
  });
}

function formatBoxText(request: BoxTextRequest, style: TextStyle): string {
  for (let listedCount = request.items.length; listedCount > 1; listedCount -= 1) {
    const text = formatBoxSentence(request, style, listedCount);
    if (text.length <= MAX_TEXT_LENGTH) return text;
  }
  // The limits on names guarantee that one item fits.
  return formatBoxSentence(request, style, 1);
}

export function formatText(request: TextRequest, style: TextStyle): string {
  const i18n = getI18n(style.language);
  switch (request.kind) {
    case 'box':
      return formatBoxText(request, style);
    case 'test':
      return i18n._({
        id: 'text.test',
        message: 'Snackbox test: lunchbox texts will arrive on this phone.',
      });
  }
}

/** The mail that replaces a failed text. It lists every item, whatever the length. */
export function formatFailureMail(
  request: BoxTextRequest,
  recipientLabels: readonly string[],
  language: Language,
): MailContent {
  const i18n = getI18n(language);
  const childName = escapeUserText(request.childName);
  const date = formatDate(request.date, language);
  const recipients = escapeUserText(new Intl.ListFormat(language).format(recipientLabels));

  const subject = i18n._({
    id: 'mail.textFailed.subject',
    message: "{childName}'s lunchbox for {date}: the text may not have arrived",
    values: { childName, date },
  });
  const introduction = i18n._({
    id: 'mail.textFailed.introduction',
    message: 'There was a problem with the text to {recipients}. Here is what {childName} chose:',
    values: { recipients, childName },
  });
  const packingList = request.items.map((item) => `- ${formatItem(item, '×')}`).join('\n');
  const advice = i18n._({
    id: 'mail.textFailed.advice',
    message: 'To see why or to resend the text, open Today in the Snackbox parent area.',
  });
  return { subject, text: [introduction, packingList, advice].join('\n\n') };
}
