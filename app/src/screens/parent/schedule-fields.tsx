import { useLingui } from '@lingui/react/macro';
import {
  EARLIEST_SWITCH_HOUR,
  LATEST_SWITCH_HOUR,
  WEEKDAYS,
  type Schedule,
  type Weekday,
} from '@snackbox/core/records/schedule';
import { addCalendarDays, getStartOfDate } from '@snackbox/core/rules/box-date';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormats } from '../../state/use-date-formats';
import { useSchedule, useSubmitCommand } from '../../state/use-household';
import { useDevice, useShowToast } from '../../state/use-services';
import { Button } from '../../ui/button';
import { Columns, Row, Stack } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';

/** Any Sunday: adding an ISO weekday number to it gives a date with that weekday. */
const REFERENCE_SUNDAY = '2023-01-01';
const MIN_WEEKDAY_WIDTH = 150;

function useEditSchedule(): (fields: Partial<Schedule>) => void {
  const submitCommand = useSubmitCommand();
  return (fields) => void submitCommand({ type: 'editHousehold', fields });
}

export function ChoosingTimeField({
  value,
}: {
  readonly value: Schedule['choosingTime'];
}): ReactNode {
  const { t } = useLingui();
  const editSchedule = useEditSchedule();
  return (
    <RadioGroup
      label={t`When do your children choose?`}
      options={[
        { value: 'morning', label: t`In the morning` },
        { value: 'evening', label: t`The evening before` },
      ]}
      value={value}
      onChange={(choosingTime) => editSchedule({ choosingTime })}
    />
  );
}

export function SwitchHourField(): ReactNode {
  const { t } = useLingui();
  const { switchHour } = useSchedule();
  const editSchedule = useEditSchedule();
  const device = useDevice();
  const { formatTime } = useDateFormats();
  const label = t`The next box opens at`;

  function formatHour(hour: number): string {
    return formatTime(getStartOfDate(REFERENCE_SUNDAY).setHours(hour));
  }

  function setSwitchHour(hour: number): void {
    editSchedule({ switchHour: hour });
    device.announceToScreenReader(formatHour(hour));
  }

  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Text variant="label">{label}</Text>
      <Row gap="md">
        <Button
          label={t`An hour earlier`}
          icon={Minus}
          isLabelHidden
          isDisabled={switchHour === EARLIEST_SWITCH_HOUR}
          onPress={() => setSwitchHour(switchHour - 1)}
        />
        <Text variant="subtitle">{formatHour(switchHour)}</Text>
        <Button
          label={t`An hour later`}
          icon={Plus}
          isLabelHidden
          isDisabled={switchHour === LATEST_SWITCH_HOUR}
          onPress={() => setSwitchHour(switchHour + 1)}
        />
      </Row>
      <Text
        variant="caption"
        color="quietText"
      >{t`Until then, a school day shows its own box.`}</Text>
    </Stack>
  );
}

export function SchoolDaysField(): ReactNode {
  const { t } = useLingui();
  const { schoolDays } = useSchedule();
  const { formatWeekday } = useDateFormats();
  const editSchedule = useEditSchedule();
  const showToast = useShowToast();

  function setSchoolDay(weekday: Weekday, isSchoolDay: boolean): void {
    const newDays = WEEKDAYS.filter((day) =>
      day === weekday ? isSchoolDay : schoolDays.includes(day),
    );
    if (newDays.length === 0) showToast('error', t`Keep at least one school day.`);
    else editSchedule({ schoolDays: newDays });
  }

  return (
    <View role="group" aria-label={t`School days`}>
      <Text variant="label">{t`School days`}</Text>
      <Columns minWidth={MIN_WEEKDAY_WIDTH}>
        {WEEKDAYS.map((weekday) => (
          <Checkbox
            key={weekday}
            label={formatWeekday(addCalendarDays(REFERENCE_SUNDAY, weekday))}
            value={schoolDays.includes(weekday)}
            onChange={(isSchoolDay) => setSchoolDay(weekday, isSchoolDay)}
          />
        ))}
      </Columns>
    </View>
  );
}
