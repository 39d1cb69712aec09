import { useState, type ReactNode } from 'react';
import { BuilderScreen } from '../screens/child/builder-screen';
import { PickerScreen } from '../screens/child/picker-screen';
import { useAndroidBack } from '../ui/use-android-back';

type ChildRoute =
  | { readonly name: 'picker' }
  | { readonly name: 'builder'; readonly childId: string }
  | { readonly name: 'gate' };

interface ChildFlowProps {
  readonly renderGate: (onCancel: () => void) => ReactNode;
}

/**
 * The picker, and the two screens that return to it. They have no history, transition or back
 * gesture, so the start need not wait for React Navigation.
 */
export function ChildFlow({ renderGate }: ChildFlowProps): ReactNode {
  const [route, setRoute] = useState<ChildRoute>({ name: 'picker' });

  function showPicker(): void {
    setRoute({ name: 'picker' });
  }
  useAndroidBack(route.name !== 'picker', showPicker);

  switch (route.name) {
    case 'picker':
      return (
        <PickerScreen
          onPickChild={(childId) => setRoute({ name: 'builder', childId })}
          onOpenGate={() => setRoute({ name: 'gate' })}
        />
      );
    case 'builder':
      return <BuilderScreen childId={route.childId} onClose={showPicker} />;
    case 'gate':
      return renderGate(showPicker);
  }
}
