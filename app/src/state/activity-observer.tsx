import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../ui/layout';
import { useServices } from './use-services';

/** Reports every touch, click and key press in its children to the gate's idle timeout. */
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
