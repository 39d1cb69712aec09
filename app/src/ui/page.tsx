import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Card, layoutStyles, Row, Stack } from './layout';
import { Heading } from './text';
import { createStyleHook, useTheme } from './theme';

interface ContainerProps {
  readonly children: ReactNode;
}

export function PageHeader({
  title,
  onBack,
}: {
  readonly title: string;
  readonly onBack: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { isNarrow } = useTheme();
  return (
    <Row gap="md" style={layoutStyles.page}>
      <Button label={t`Back`} icon={ArrowLeft} isLabelHidden onPress={onBack} />
      <Heading variant={isNarrow ? 'label' : 'title'}>{title}</Heading>
    </Row>
  );
}

export function PageBody({ children }: ContainerProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack gap="xl" style={layoutStyles.page}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** Stays below the scrolling body and above the keyboard. */
export function PageFooter({ children }: ContainerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Stack gap="sm" style={layoutStyles.page}>
        {children}
      </Stack>
    </View>
  );
}

export function Section({
  title,
  children,
}: ContainerProps & { readonly title: string }): ReactNode {
  return (
    <Stack gap="sm">
      <Heading level={2}>{title}</Heading>
      <Card gap="lg">{children}</Card>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
}));
