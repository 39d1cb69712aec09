import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Card, Stack } from './layout';
import { Overlay } from './overlay';
import { CenteredScrollView } from './screen';
import { TapGuard } from './tap-guard';
import { Heading, Text } from './text';
import { createStyleHook, RADIUS } from './theme';
import type { Action } from './use-single-action';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: Action;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** Asks before a destructive action. Cancel comes first, so it takes the initial focus. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Overlay label={title} background="backdrop" onClose={onCancel}>
      <CenteredScrollView>
        <Card gap="lg" style={styles.dialog}>
          <Heading level={2}>{title}</Heading>
          <Text color="quietText">{message}</Text>
          {children}
          <Stack gap="sm">
            <Button label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          </Stack>
        </Card>
      </CenteredScrollView>
      <TapGuard />
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: 20,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.background,
  },
}));
