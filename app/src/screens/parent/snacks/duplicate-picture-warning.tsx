import { useLingui } from '@lingui/react/macro';
import { getPictureKey, type Picture } from '@snackbox/core/records/snack';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { useActiveSnacks } from '../../../state/use-household';
import { Banner } from '../../../ui/status';

interface DuplicatePictureWarningProps {
  readonly snackId: string;
  readonly picture: Picture;
}

export const DuplicatePictureWarning = memo(function DuplicatePictureWarning({
  snackId,
  picture,
}: DuplicatePictureWarningProps): ReactNode {
  const { t } = useLingui();
  const otherName = useActiveSnacks().find(
    (snack) => snack.id !== snackId && getPictureKey(snack.picture) === getPictureKey(picture),
  )?.name;
  if (otherName === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon={Copy}
      text={t`“${otherName}” has this picture too. A child who can't read won't tell them apart.`}
    />
  );
});
