import './src/device/phone/plural-rules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { createPhoneDevice } from './src/device/phone/phone-device';

const device = createPhoneDevice(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

registerRootComponent(() => createElement(App, { device }));
