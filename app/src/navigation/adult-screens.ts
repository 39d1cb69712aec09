// Everything that a child's start does not need. It shares one `import()`, because Metro would
// move whatever two lazy chunks have in common into the first load.
export { GateScreen } from '../screens/gate/gate-screen';
export { FirstPinScreen } from '../screens/onboarding/first-pin-screen';
export { HouseholdSetupScreen } from '../screens/onboarding/household-setup-screen';
export { SignInScreen } from '../screens/onboarding/sign-in-screen';
export { WelcomeScreen } from '../screens/welcome/welcome-screen';
export { ParentStack } from './parent-stack';
