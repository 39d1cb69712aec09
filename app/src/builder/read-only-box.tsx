import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { findChangeConflict, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactNode } from 'react';
import { RoundButton } from '../ui/round-button';
import { CenteredScrollView } from '../ui/screen';
import { StatusPill } from '../ui/status';
import { BoxDisplay } from './box-display';

interface ReadOnlyBoxProps {
  readonly child: Child;
  readonly box: ConfirmedBox;
  readonly onChange: () => void;
}

export function ReadOnlyBox({ child, box, onChange }: ReadOnlyBoxProps): ReactNode {
  const { t } = useLingui();
  const { packed } = box.packing;

  function renderAction(): ReactNode {
    if (packed) {
      return <StatusPill isLarge tone="success" icon={PackageCheck} text={t`Your box is packed`} />;
    }
    if (findChangeConflict(box, child)) {
      return (
        <StatusPill isLarge tone="neutral" icon={UserLock} text={t`Ask a grown-up to change it`} />
      );
    }
    return (
      <RoundButton label={t`Change`} icon={Pencil} size={92} caption="below" onPress={onChange} />
    );
  }

  return (
    <CenteredScrollView>
      <BoxDisplay child={child} slots={box.confirmation.slots} isClosed={packed}>
        {renderAction()}
      </BoxDisplay>
    </CenteredScrollView>
  );
}
