import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';

export function Spinner(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t`Loading`} size="large" color={colors.quietText} />;
}
