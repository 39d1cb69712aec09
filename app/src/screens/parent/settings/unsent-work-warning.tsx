import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useUnsentCount } from '../../../state/use-household';
import { Banner } from '../../../ui/status';

export function UnsentWorkWarning(): ReactNode {
  const { t } = useLingui();
  const unsentCount = useUnsentCount();
  if (unsentCount === 0) return null;
  const text = t`${plural(unsentCount, { one: '# change has', other: '# changes have' })} not been sent yet and will be lost.`;
  return <Banner tone="danger" icon={TriangleAlert} text={text} />;
}
