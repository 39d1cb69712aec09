import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { hasReachedDailyLimit, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import Pencil from 'lucide-react-native/icons/pencil';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactNode } from 'react';
import { RoundButton } from '../ui/round-button';
import { CenteredScrollView } from '../ui/screen';
import { StatusPill } from '../ui/status';
import { BoxDisplay } from './box-display';

export function AskAGrownUp(): ReactNode {
  const { t } = useLingui();
  return (
    <StatusPill isLarge tone="neutral" icon={UserLock} text={t`Ask a grown-up to change it`} />
  );
}

interface ReadOnlyBoxProps {
  readonly child: Child;
  readonly box: ConfirmedBox;
  readonly onChange: () => void;
}

export function ReadOnlyBox({ child, box, onChange }: ReadOnlyBoxProps): ReactNode {
  const { t } = useLingui();
  return (
    <CenteredScrollView>
      <BoxDisplay color={child.color} slots={box.confirmation.slots}>
        {hasReachedDailyLimit(box, child) ? (
          <AskAGrownUp />
        ) : (
          <RoundButton
            label={t`Change`}
            icon={Pencil}
            size={92}
            caption="below"
            onPress={onChange}
          />
        )}
      </BoxDisplay>
    </CenteredScrollView>
  );
}
