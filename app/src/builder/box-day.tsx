import crescentMoon from '@iconify/icons-noto/crescent-moon';
import sun from '@iconify/icons-noto/sun';
import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { countDaysBetween } from '@snackbox/core/rules/box-date';
import type { ReactNode } from 'react';
import { Drawing } from '../pictures/drawing';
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
  const drawings = nightCount > 0 ? Array.from({ length: nightCount }, () => crescentMoon) : [sun];

  function describeDay(): string {
    if (isNarrow || nightCount > 1) return weekday;
    return nightCount === 1 ? t`Tomorrow, ${weekday}` : t`Today, ${weekday}`;
  }

  return (
    <Row gap="xs" wraps>
      {drawings.map((drawing, index) => (
        <Drawing key={index} data={drawing} size={PICTURE_SIZE} />
      ))}
      <Text variant="caption" color="quietText">
        {describeDay()}
      </Text>
    </Row>
  );
}
