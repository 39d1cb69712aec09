import type { BoxTextRequest, TextRequest } from '@snackbox/core/commands/decision';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Language } from '@snackbox/core/records/language';
import type { AllergenRisk, AllergyWarning } from '@snackbox/core/rules/allergies';
import { isSameFood, type PackingItem } from '@snackbox/core/rules/contents';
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
function formatContents(
  items: readonly PackingItem[],
  { language, multiplicationSign }: TextStyle,
  listedCount: number,
): string {
  const i18n = getI18n(language);
  const parts = items.slice(0, listedCount).map((item) => formatItem(item, multiplicationSign));
  if (listedCount < items.length) {
    const count = items.length - listedCount;
    parts.push(i18n._({ id: 'text.box.more', message: '+{count} more', values: { count } }));
  }
  return escapeUserText(parts.join(', '));
}

function formatWarningHeading({ childName, date }: BoxTextRequest, language: Language): string {
  const i18n = getI18n(language);
  return i18n._({
    id: 'text.warning',
    message: "ALLERGY WARNING for {childName}'s lunchbox for {date}.",
    values: { childName: escapeUserText(childName), date: formatDate(date, language) },
  });
}

function formatWarnings(
  request: BoxTextRequest,
  warnings: readonly AllergyWarning[],
  language: Language,
): string {
  const i18n = getI18n(language);
  function listNames(risk: AllergenRisk): string {
    const names = warnings
      .filter((warning) => warning.risk === risk)
      .map(({ snack }) => snack.name);
    return escapeUserText(names.join(', '));
  }
  const containing = listNames('contains');
  const unchecked = listNames('unchecked');

  const sentences = [formatWarningHeading(request, language)];
  if (containing) {
    sentences.push(
      i18n._({
        id: 'text.warning.contains',
        message: 'Do not pack: {containing}.',
        values: { containing },
      }),
    );
  }
  if (unchecked) {
    sentences.push(
      i18n._({
        id: 'text.warning.unchecked',
        message: 'Not checked for allergens: {unchecked}.',
        values: { unchecked },
      }),
    );
  }
  return sentences.join(' ');
}

function listUnwarnedItems(
  { items }: BoxTextRequest,
  warnings: readonly AllergyWarning[],
): PackingItem[] {
  return items.filter((item) => warnings.every(({ snack }) => !isSameFood(snack, item.snack)));
}

/** Exceeds `MAX_TEXT_LENGTH` only if the warnings leave no room for "+N more": neither is cut. */
function formatBoxText(
  request: BoxTextRequest,
  style: TextStyle,
  warnings: readonly AllergyWarning[],
): string {
  const { language } = style;
  const i18n = getI18n(language);
  const items = listUnwarnedItems(request, warnings);
  if (items.length === 0) return formatWarnings(request, warnings, language);

  function formatSentences(listedCount: number): string {
    const contents = formatContents(items, style, listedCount);
    if (warnings.length > 0) {
      const rest = i18n._({
        id: 'text.warning.rest',
        message: 'The rest: {contents}.',
        values: { contents },
      });
      return `${formatWarnings(request, warnings, language)} ${rest}`;
    }
    return i18n._({
      id: 'text.box',
      message: "{childName}'s lunchbox for {date}: {contents}.",
      values: {
        childName: escapeUserText(request.childName),
        date: formatDate(request.date, language),
        contents,
      },
    });
  }

  let listedCount = items.length;
  while (listedCount > 0 && formatSentences(listedCount).length > MAX_TEXT_LENGTH) listedCount -= 1;
  return formatSentences(listedCount);
}

export function formatText(
  request: TextRequest,
  style: TextStyle,
  warnings: readonly AllergyWarning[],
): string {
  const i18n = getI18n(style.language);
  switch (request.kind) {
    case 'box':
      return formatBoxText(request, style, warnings);
    case 'warning':
      return formatWarnings(request, warnings, style.language);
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
  warnings: readonly AllergyWarning[],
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
  const warning = warnings.length > 0 ? formatWarnings(request, warnings, language) : '';
  const packingList = listUnwarnedItems(request, warnings)
    .map((item) => `- ${formatItem(item, '×')}`)
    .join('\n');
  const advice = i18n._({
    id: 'mail.textFailed.advice',
    message: 'To see why or to resend the text, open Today in the Snackbox parent area.',
  });
  const paragraphs = [introduction, warning, packingList, advice].filter((text) => text !== '');
  return {
    subject: warnings.length > 0 ? formatWarningHeading(request, language) : subject,
    text: paragraphs.join('\n\n'),
  };
}
