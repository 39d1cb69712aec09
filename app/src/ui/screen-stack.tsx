import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type JSXElementConstructor, type ReactNode, type Ref } from 'react';
import { useTheme } from './theme';

interface ScreenStackProps<Routes extends ParamListBase> extends NavigationContainerProps {
  readonly Navigator: JSXElementConstructor<{
    screenOptions: NativeStackNavigationOptions;
    children: ReactNode;
  }>;
  readonly ref?: Ref<NavigationContainerRef<Routes>>;
}

/** A native stack in a container of its own, with the app's theme and motion setting. */
export function ScreenStack<Routes extends ParamListBase>({
  Navigator,
  children,
  ...containerProps
}: ScreenStackProps<Routes>): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors.background],
  );
  return (
    <NavigationContainer {...containerProps} theme={theme} documentTitle={{ enabled: false }}>
      <Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {children}
      </Navigator>
    </NavigationContainer>
  );
}
