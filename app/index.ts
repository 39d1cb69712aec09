import './src/device/phone/plural-rules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { App } from './src/app';
import { createPhoneDevice } from './src/device/phone/phone-device';

const device = createPhoneDevice(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

// For the toaster's swipes. It cannot wrap the toaster alone: on Android it consumes every touch
// within its bounds, whatever its `pointerEvents`.
registerRootComponent(() =>
  createElement(GestureHandlerRootView, null, createElement(App, { device })),
);
