import { useLingui } from '@lingui/react/macro';
import { findUsualSlots } from '@snackbox/core/rules/usual-box';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useRecentBoxes } from '../state/use-household';
import { RoundButton } from '../ui/round-button';
import type { BuilderLayout } from './builder-layout';
import { useCurrentDraft } from './draft-context';

interface EditorButtonsProps {
  readonly childId: string;
  readonly layout: BuilderLayout;
  readonly onConfirm: () => void;
}

export function EditorButtons({ childId, layout, onConfirm }: EditorButtonsProps): ReactNode {
  const { t } = useLingui();
  const draft = useCurrentDraft();
  const recentBoxes = useRecentBoxes(childId);
  const isEmpty = draft.chosenSlots.every((snack) => snack === null);
  const usualSlots = isEmpty && !draft.replacedSlots ? findUsualSlots(recentBoxes) : undefined;

  return (
    <>
      <RoundButton
        label={t`Confirm`}
        icon={Check}
        size={layout.actionSize}
        caption={layout.actionCaption}
        isPrimary={!isEmpty}
        isDisabled={isEmpty}
        onPress={onConfirm}
      />
      {usualSlots && (
        <RoundButton
          label={t`My usual`}
          icon={Heart}
          size={layout.actionSize}
          // Two captions beside their buttons do not fit on one line.
          caption={layout.actionCaption === 'beside' ? 'none' : 'below'}
          onPress={() => draft.setSlots(usualSlots)}
        />
      )}
    </>
  );
}
