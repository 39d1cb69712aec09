import { useMemo, type ReactNode } from 'react';
import { ThemeContext, useTheme } from './theme';

interface ReducedMotionScopeProps {
  readonly isActive: boolean;
  readonly children: ReactNode;
}

/** While active, its children behave as if the system asked for reduced motion. */
export function ReducedMotionScope({ isActive, children }: ReducedMotionScopeProps): ReactNode {
  const theme = useTheme();
  const scopedTheme = useMemo(
    () => (isActive ? { ...theme, isMotionReduced: true } : theme),
    [theme, isActive],
  );
  return <ThemeContext value={scopedTheme}>{children}</ThemeContext>;
}
