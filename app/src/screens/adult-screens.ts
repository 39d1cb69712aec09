// The screens that a child's start does not need. They share one `import()`, because Metro would
// move whatever two lazy chunks have in common into the first load.
export { GateScreen } from './gate/gate-screen';
export { FirstPinScreen } from './onboarding/first-pin-screen';
export { HouseholdSetupScreen } from './onboarding/household-setup-screen';
export { SignInScreen } from './onboarding/sign-in-screen';
export { AllergenCheckScreen } from './parent/allergies/allergen-check-screen';
export { AllergiesScreen } from './parent/allergies/allergies-screen';
export { ChildEditorScreen } from './parent/children/child-editor-screen';
export { FoodCardScreen } from './parent/children/food-card-screen';
export { ParentAreaScreen } from './parent/parent-area-screen';
export { RecipientEditorScreen } from './parent/recipients/recipient-editor-screen';
export { AboutScreen } from './parent/settings/about-screen';
export { MembersScreen } from './parent/settings/members-screen';
export { PinEditorScreen } from './parent/settings/pin-editor-screen';
export { CommonFoodsScreen } from './parent/snacks/common-foods-screen';
export { SnackEditorScreen } from './parent/snacks/snack-editor-screen';
export { ParentBuilderScreen } from './parent/today/parent-builder-screen';
export { WelcomeScreen } from './welcome/welcome-screen';
