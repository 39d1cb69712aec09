import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import House from 'lucide-react-native/icons/house';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../pictures/avatar';
import { layoutStyles, Row } from '../ui/layout';
import { RoundButton } from '../ui/round-button';
import { Heading } from '../ui/text';
import { SPACING, TOUCH_TARGET, useTheme } from '../ui/theme';
import { BoxDay } from './box-day';
import { BUILDER_PADDING } from './builder-layout';

interface BuilderHeaderProps {
  readonly child: Child;
  readonly date: CalendarDate;
  readonly onHome: () => void;
}

export const BuilderHeader = memo(function BuilderHeader({
  child,
  date,
  onHome,
}: BuilderHeaderProps): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useTheme();
  return (
    <Row style={styles.header}>
      <RoundButton label={t`Home`} icon={House} onPress={onHome} />
      {!isNarrow && <Avatar child={child} size={TOUCH_TARGET.child} />}
      <View style={layoutStyles.fill}>
        <Heading variant={isNarrow ? 'label' : 'title'}>{child.name}</Heading>
        <BoxDay date={date} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: BUILDER_PADDING, paddingVertical: SPACING.sm },
});
