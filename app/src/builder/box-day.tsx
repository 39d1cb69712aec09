import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { countDaysBetween } from '@snackbox/core/rules/box-date';
import type { ReactNode } from 'react';
import { SymbolPicture } from '../pictures/symbol-picture';
import { useDateFormats } from '../state/use-date-formats';
import { useToday } from '../state/use-services';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

const PICTURE_SIZE = 20;

/** Shows the day on which a box is eaten: a sun for today, or one moon per night until then. */
export function BoxDay({ date }: { readonly date: CalendarDate }): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useTheme();
  const weekday = useDateFormats().formatWeekday(date);
  const nightCount = countDaysBetween(useToday(), date);
  const symbolName = nightCount > 0 ? 'crescentMoon' : 'sun';

  function describeDay(): string {
    if (isNarrow || nightCount > 1) return weekday;
    return nightCount === 1 ? t`Tomorrow, ${weekday}` : t`Today, ${weekday}`;
  }

  return (
    <Row gap="xs" wraps>
      {Array.from({ length: Math.max(1, nightCount) }, (_, index) => (
        <SymbolPicture key={index} name={symbolName} size={PICTURE_SIZE} />
      ))}
      <Text variant="caption" color="quietText">
        {describeDay()}
      </Text>
    </Row>
  );
}
