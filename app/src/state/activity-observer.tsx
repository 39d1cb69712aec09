import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../ui/layout';
import { useServices } from './use-services';

/** Restarts the gate's idle timeout on touches, and in a browser on clicks, keys and the wheel. */
export function ActivityObserver({ children }: { readonly children: ReactNode }): ReactNode {
  const { recordActivity } = useServices().gate;
  // Spread, because React Native's types lack the keyboard and wheel events that browsers send.
  const handlers = {
    onTouchStart: recordActivity,
    onPointerDown: recordActivity,
    onKeyUp: recordActivity,
    onWheel: recordActivity,
  };
  return (
    <View {...handlers} style={layoutStyles.fill}>
      {children}
    </View>
  );
}
