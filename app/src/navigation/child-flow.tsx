import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BuilderScreen } from '../screens/child/builder-screen';
import { PickerScreen } from '../screens/child/picker-screen';
import { useDevice } from '../state/use-services';
import { layoutStyles } from '../ui/layout';
import { useAndroidBack } from '../ui/use-android-back';

type ChildRoute =
  | { readonly name: 'picker' }
  | { readonly name: 'builder'; readonly childId: string }
  | { readonly name: 'gate' };

interface ChildFlowProps {
  readonly renderGate: (onCancel: () => void) => ReactNode;
}

/**
 * The picker, and the two screens that return to it. They need no history or transition, so the
 * start does not wait for React Navigation.
 */
export function ChildFlow({ renderGate }: ChildFlowProps): ReactNode {
  const { t } = useLingui();
  const { announceToScreenReader } = useDevice();
  const [route, setRoute] = useState<ChildRoute>({ name: 'picker' });

  function openPicker(): void {
    setRoute({ name: 'picker' });
    announceToScreenReader(t`Who is packing?`);
  }

  function openBuilder(child: Child): void {
    setRoute({ name: 'builder', childId: child.id });
    announceToScreenReader(child.name);
  }

  function openGate(): void {
    setRoute({ name: 'gate' });
    announceToScreenReader(t`Parent area`);
  }

  function renderRoute(): ReactNode {
    switch (route.name) {
      case 'picker':
        return <PickerScreen onPickChild={openBuilder} onOpenGate={openGate} />;
      case 'builder':
        return <BuilderScreen childId={route.childId} onClose={openPicker} />;
      case 'gate':
        return renderGate(openPicker);
    }
  }

  useAndroidBack(route.name !== 'picker', openPicker);
  return (
    // Not collapsable: React Native would drop the view, and VoiceOver's back gesture with it.
    <View collapsable={false} onAccessibilityEscape={openPicker} style={layoutStyles.fill}>
      {renderRoute()}
    </View>
  );
}
