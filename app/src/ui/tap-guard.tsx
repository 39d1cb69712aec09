import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from './timing';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Covers its earlier siblings briefly, so that the second tap of a double tap hits none of them. */
export function TapGuard(): ReactNode {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  // Not collapsable: React Native would drop a view that draws nothing, and let taps through.
  return hasElapsed ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
