import { useLingui } from '@lingui/react/macro';
import type { ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../pictures/avatar';
import { useServices } from '../state/use-services';
import { Row } from '../ui/layout';
import { Overlay } from '../ui/overlay';
import { RoundButton } from '../ui/round-button';
import { CenteredScrollView } from '../ui/screen';
import { SPACING } from '../ui/theme';
import { useHasElapsed } from '../ui/timing';
import { useSingleAction } from '../ui/use-single-action';
import { BoxDisplay } from './box-display';
import { useSpokenText } from './use-speech';

/** The second tap of a double tap on Confirm lands within this time. */
const DOUBLE_TAP_GUARD_MS = 600;
const CONFIRM_COOLDOWN_MS = 10_000;

interface SummaryProps {
  readonly child: Child;
  readonly slots: ChosenSlots;
  /** Resolves to whether the confirmation was saved. */
  readonly onConfirm: () => Promise<boolean>;
  readonly onBack: () => void;
}

export function Summary({ child, slots, onConfirm, onBack }: SummaryProps): ReactNode {
  const { t } = useLingui();
  const { device, lastConfirmTimes } = useServices();
  const { getTime } = device.runtime;
  const [cooldownMs] = useState(() => {
    const lastConfirmTime = lastConfirmTimes.get(child.id);
    if (lastConfirmTime === undefined) return 0;
    const elapsedMs = Math.abs(getTime() - lastConfirmTime);
    return Math.max(0, CONFIRM_COOLDOWN_MS - elapsedMs);
  });
  const isCoolingDown = !useHasElapsed(cooldownMs) && cooldownMs > 0;
  const acceptsTaps = useHasElapsed(DOUBLE_TAP_GUARD_MS);

  useSpokenText(child, slots.flatMap((snack) => snack?.name ?? []).join(', '));

  // A native modal does not read out its label.
  const question = t`Is your box ready?`;
  useEffect(() => device.announceToScreenReader(question), [device, question]);

  const { runAction: confirmOnce, isRunning } = useSingleAction(async () => {
    if (await onConfirm()) lastConfirmTimes.set(child.id, getTime());
  });

  return (
    <Overlay label={question} onClose={onBack}>
      <CenteredScrollView>
        <BoxDisplay child={child} slots={slots} header={<Avatar child={child} size={88} />}>
          <Row style={styles.buttons}>
            <RoundButton
              label={t`Back`}
              icon={ArrowLeft}
              size={92}
              caption="below"
              isDisabled={!acceptsTaps || isRunning}
              onPress={onBack}
            />
            <RoundButton
              label={t`Yes`}
              icon={isCoolingDown ? Hourglass : Check}
              size={116}
              caption="below"
              isPrimary={!isCoolingDown}
              isDisabled={!acceptsTaps || isCoolingDown}
              onPress={confirmOnce}
            />
          </Row>
        </BoxDisplay>
      </CenteredScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'flex-end', gap: SPACING.xl + SPACING.md },
});
