import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { AllergenCheckScreen } from '../screens/parent/allergies/allergen-check-screen';
import { AllergiesScreen } from '../screens/parent/allergies/allergies-screen';
import { ChildEditorScreen } from '../screens/parent/children/child-editor-screen';
import { FoodCardScreen } from '../screens/parent/children/food-card-screen';
import { ParentAreaScreen } from '../screens/parent/parent-area-screen';
import {
  ParentLinksContext,
  type PageProps,
  type ParentLinks,
  type ParentPages,
  type ParentRoutes,
} from '../screens/parent/parent-links';
import { RecipientEditorScreen } from '../screens/parent/recipients/recipient-editor-screen';
import { AboutScreen } from '../screens/parent/settings/about-screen';
import { MembersScreen } from '../screens/parent/settings/members-screen';
import { PinEditorScreen } from '../screens/parent/settings/pin-editor-screen';
import { CommonFoodsScreen } from '../screens/parent/snacks/common-foods-screen';
import { SnackEditorScreen } from '../screens/parent/snacks/snack-editor-screen';
import { ParentBuilderScreen } from '../screens/parent/today/parent-builder-screen';
import { WelcomeScreen } from '../screens/welcome/welcome-screen';
import { ActivityObserver } from '../state/activity-observer';
import { TapGuard } from '../ui/tap-guard';
import { useTheme } from '../ui/theme';

type StackProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Name>;

const Stack = createNativeStackNavigator<ParentRoutes>();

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

interface ParentStackProps {
  readonly getInitialState: () => NavigationState | undefined;
  readonly onStateChange: (state: NavigationState | undefined) => void;
  readonly onLeave: () => void;
}

export function ParentStack({
  getInitialState,
  onStateChange,
  onLeave,
}: ParentStackProps): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const [initialState] = useState(getInitialState);
  const navigationRef = useNavigationContainerRef<ParentRoutes>();
  const leaveParentArea = useLatestCallback(onLeave);
  const links = useMemo(
    (): ParentLinks => ({
      openPage: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
      leaveParentArea,
    }),
    [navigationRef, leaveParentArea],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors.background],
  );

  return (
    <ActivityObserver>
      <ParentLinksContext value={links}>
        <NavigationContainer
          ref={navigationRef}
          initialState={initialState}
          theme={theme}
          documentTitle={{ enabled: false }}
          onStateChange={onStateChange}
        >
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          >
            <Stack.Screen name="ParentArea" initialParams={{ tabKey: 'today' }}>
              {({ navigation, route }: StackProps<'ParentArea'>) => (
                <ParentAreaScreen
                  tabKey={route.params.tabKey}
                  onSelectTab={(tabKey) => navigation.replaceParams({ tabKey })}
                />
              )}
            </Stack.Screen>
            {renderPage('SnackEditor', SnackEditorScreen)}
            {renderPage('ChildEditor', ChildEditorScreen)}
            {renderPage('RecipientEditor', RecipientEditorScreen)}
            {renderPage('CommonFoods', CommonFoodsScreen)}
            {renderPage('ParentBuilder', ParentBuilderScreen)}
            {renderPage('Allergies', AllergiesScreen)}
            {renderPage('AllergenCheck', AllergenCheckScreen)}
            {renderPage('FoodCard', FoodCardScreen)}
            {renderPage('PinEditor', PinEditorScreen)}
            {renderPage('Members', MembersScreen)}
            {renderPage('About', AboutScreen)}
            {renderPage('Welcome', WelcomeScreen)}
          </Stack.Navigator>
        </NavigationContainer>
      </ParentLinksContext>
    </ActivityObserver>
  );
}
