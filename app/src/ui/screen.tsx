import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles, Stack } from './layout';
import { SPACING, useTheme } from './theme';

const FORM_WIDTH = 440;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns the size that a `Screen` offers its children. */
export function useScreenSize(): Size {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}

interface ScreenProps {
  readonly children?: ReactNode;
}

/** Keeps its children clear of the system bars and the on-screen keyboard. */
export function SafeArea({ children }: ScreenProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <View style={[layoutStyles.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function Screen({ children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="main" style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <SafeArea>{children}</SafeArea>
    </View>
  );
}

/** Centers its children, and scrolls when they do not fit. */
export function CenteredScrollView({ children }: ScreenProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centeredContent}>
      {children}
    </ScrollView>
  );
}

/** A screen with one narrow, centered column, for a short form or message. */
export function FormScreen({
  corner,
  children,
}: ScreenProps & { readonly corner?: ReactNode }): ReactNode {
  return (
    <Screen>
      {corner && <View style={styles.corner}>{corner}</View>}
      <CenteredScrollView>
        <Stack gap="lg" style={styles.form}>
          {children}
        </Stack>
      </CenteredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  corner: { alignItems: 'flex-start', paddingTop: SPACING.md, paddingLeft: SPACING.md },
  form: { width: '100%', maxWidth: FORM_WIDTH },
});
