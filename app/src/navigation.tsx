import {
  CommonActions,
  useNavigationContainerRef,
  type NavigationContainerProps,
  type NavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useContext, useMemo, useRef, useState, type ComponentType, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import type * as AdultScreens from './screens/adult-screens';
import { BuilderScreen } from './screens/child/builder-screen';
import { PickerScreen } from './screens/child/picker-screen';
import {
  ParentLinksContext,
  type PageProps,
  type ParentLinks,
  type ParentPages,
  type ParentRoutes,
} from './screens/parent/parent-links';
import { ActivityObserver } from './state/activity-observer';
import { useLazyModule } from './state/use-lazy-module';
import {
  AccountContext,
  useHasPin,
  useServices,
  useSetting,
  useUpdateSettings,
} from './state/use-services';
import { FormScreen } from './ui/screen';
import { ScreenStack } from './ui/screen-stack';
import { Spinner } from './ui/spinner';
import { TapGuard } from './ui/tap-guard';

type Routes = ParentRoutes & {
  Picker: undefined;
  Builder: { readonly childId: string };
  Gate: undefined;
};

type StackProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

const Stack = createNativeStackNavigator<Routes>();

interface FlowProps {
  readonly screens: typeof AdultScreens;
}

function LoadingScreen(): ReactNode {
  return (
    <FormScreen>
      <Spinner />
    </FormScreen>
  );
}

function ChildFlow({ screens }: Partial<FlowProps>): ReactNode {
  return (
    <ScreenStack Navigator={Stack.Navigator}>
      <Stack.Screen name="Picker">
        {({ navigation }: StackProps<'Picker'>) => (
          <PickerScreen
            onPickChild={(childId) => navigation.navigate('Builder', { childId })}
            onOpenGate={() => navigation.navigate('Gate')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Builder" options={{ gestureEnabled: false, animation: 'none' }}>
        {({ navigation, route }: StackProps<'Builder'>) => (
          <BuilderScreen childId={route.params.childId} onClose={() => navigation.popToTop()} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Gate">
        {({ navigation }: StackProps<'Gate'>) =>
          screens ? (
            <screens.GateScreen onCancel={() => navigation.popToTop()} />
          ) : (
            <LoadingScreen />
          )
        }
      </Stack.Screen>
    </ScreenStack>
  );
}

/** Registers a screen that takes its route's params as props, and closes by removing that route. */
function renderPage<Name extends keyof ParentPages>(
  name: Name,
  Page: ComponentType<PageProps<Name>>,
): ReactNode {
  return (
    <Stack.Screen name={name}>
      {({ navigation, route }: StackProps<Name>) => (
        <>
          <Page
            {...(route.params as ParentPages[Name] & object)}
            onClose={() =>
              // Without `target`, going back removes the top route, even if that covers this one.
              navigation.dispatch(({ key }) => ({
                ...CommonActions.goBack(),
                source: route.key,
                target: key,
              }))
            }
          />
          <TapGuard />
        </>
      )}
    </Stack.Screen>
  );
}

interface ParentFlowProps extends FlowProps, Pick<NavigationContainerProps, 'onStateChange'> {
  readonly getInitialState: () => NavigationState | undefined;
  readonly onLeave: () => void;
}

function ParentFlow({
  screens,
  getInitialState,
  onStateChange,
  onLeave,
}: ParentFlowProps): ReactNode {
  const [initialState] = useState(getInitialState);
  const navigationRef = useNavigationContainerRef<Routes>();
  const leaveParentArea = useLatestCallback(onLeave);
  const links = useMemo(
    (): ParentLinks => ({
      openPage: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
      leaveParentArea,
    }),
    [navigationRef, leaveParentArea],
  );

  return (
    <ActivityObserver>
      <ParentLinksContext value={links}>
        <ScreenStack
          Navigator={Stack.Navigator}
          ref={navigationRef}
          initialState={initialState}
          onStateChange={onStateChange}
        >
          <Stack.Screen name="ParentArea" initialParams={{ tabKey: 'today' }}>
            {({ navigation, route }: StackProps<'ParentArea'>) => (
              <screens.ParentAreaScreen
                tabKey={route.params.tabKey}
                onSelectTab={(tabKey) => navigation.replaceParams({ tabKey })}
              />
            )}
          </Stack.Screen>
          {renderPage('SnackEditor', screens.SnackEditorScreen)}
          {renderPage('ChildEditor', screens.ChildEditorScreen)}
          {renderPage('RecipientEditor', screens.RecipientEditorScreen)}
          {renderPage('CommonFoods', screens.CommonFoodsScreen)}
          {renderPage('ParentBuilder', screens.ParentBuilderScreen)}
          {renderPage('Allergies', screens.AllergiesScreen)}
          {renderPage('AllergenCheck', screens.AllergenCheckScreen)}
          {renderPage('FoodCard', screens.FoodCardScreen)}
          {renderPage('PinEditor', screens.PinEditorScreen)}
          {renderPage('Members', screens.MembersScreen)}
          {renderPage('About', screens.AboutScreen)}
          {renderPage('Welcome', screens.WelcomeScreen)}
        </ScreenStack>
      </ParentLinksContext>
    </ActivityObserver>
  );
}

/** While the gate is locked no parent route exists, so no gesture or link can reach one. */
function HouseholdFlow({ screens }: Partial<FlowProps>): ReactNode {
  const { gate, formDrafts } = useServices();
  const { isUnlocked } = useStore(gate.store);
  // Kept when the gate locks itself, so that a parent who looked up a number can carry on.
  const parentStateRef = useRef<NavigationState>(undefined);

  function handleStateChange(state: NavigationState | undefined): void {
    parentStateRef.current = state;
    // A screen reader activates controls without the touches that `ActivityObserver` reports.
    gate.recordActivity();
  }

  function leaveParentArea(): void {
    gate.lockGate();
    formDrafts.clear();
    parentStateRef.current = undefined;
  }

  if (!isUnlocked || !screens) return <ChildFlow screens={screens} />;
  return (
    <ParentFlow
      screens={screens}
      getInitialState={() => parentStateRef.current}
      onStateChange={handleStateChange}
      onLeave={leaveParentArea}
    />
  );
}

export function Navigation(): ReactNode {
  const screens = useLazyModule('adult-screens', () => import('./screens/adult-screens'));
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
