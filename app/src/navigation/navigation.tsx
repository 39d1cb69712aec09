import type { NavigationState } from '@react-navigation/native';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLazyModule } from '../state/use-lazy-module';
import {
  AccountContext,
  useHasPin,
  useServices,
  useSetting,
  useUpdateSettings,
} from '../state/use-services';
import { FormScreen } from '../ui/screen';
import { Spinner } from '../ui/spinner';
import { TapGuard } from '../ui/tap-guard';
import type * as AdultScreens from './adult-screens';
import { ChildFlow } from './child-flow';

function LoadingScreen(): ReactNode {
  return (
    <FormScreen>
      <Spinner />
    </FormScreen>
  );
}

interface HouseholdFlowProps {
  /** Undefined until they have loaded. */
  readonly screens: typeof AdultScreens | undefined;
}

/** While the gate is locked no parent route exists, so no gesture or link can reach one. */
function HouseholdFlow({ screens }: HouseholdFlowProps): ReactNode {
  const { gate, formDrafts } = useServices();
  const { isUnlocked } = useStore(gate.store);
  const [wasLockPressed, setWasLockPressed] = useState(false);
  // Kept when the gate locks itself, so that a parent who looked up a number can carry on.
  const parentStateRef = useRef<NavigationState>(undefined);

  function handleStateChange(state: NavigationState | undefined): void {
    parentStateRef.current = state;
    // A screen reader activates controls without the touches that `ActivityObserver` reports.
    gate.recordActivity();
  }

  function leaveParentArea(): void {
    gate.lockGate();
    setWasLockPressed(true);
    formDrafts.clear();
    parentStateRef.current = undefined;
  }

  function renderGate(onCancel: () => void): ReactNode {
    return screens ? <screens.GateScreen onCancel={onCancel} /> : <LoadingScreen />;
  }

  if (!isUnlocked || !screens) {
    return (
      <>
        <ChildFlow renderGate={renderGate} />
        {/* Lock is where the picker's lock is, so a double tap would start a face check. */}
        {wasLockPressed && <TapGuard />}
      </>
    );
  }
  return (
    <screens.ParentStack
      getInitialState={() => parentStateRef.current}
      onStateChange={handleStateChange}
      onLeave={leaveParentArea}
    />
  );
}

export function Navigation(): ReactNode {
  const screens = useLazyModule(() => import('./adult-screens'));
  const account = useContext(AccountContext);
  const { lock } = useServices().device;
  const welcomeSeen = useSetting('welcomeSeen');
  const updateSettings = useUpdateSettings();
  const needsPin = !useHasPin() && lock === null;

  if (account?.connection && !needsPin) return <HouseholdFlow screens={screens} />;
  if (!screens) return <LoadingScreen />;
  if (account) return needsPin ? <screens.FirstPinScreen /> : <screens.HouseholdSetupScreen />;
  if (welcomeSeen) return <screens.SignInScreen />;
  return <screens.WelcomeScreen onClose={() => updateSettings({ welcomeSeen: true })} />;
}
