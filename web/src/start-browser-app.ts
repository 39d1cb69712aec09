import type { Device } from '@snackbox/app/src/device/device';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BrowserApp } from './browser-app';
import { enableKeyboardControls } from './keyboard-controls';
import { enableSlowPresses } from './slow-presses';
import type { TabOwnership } from './tab-ownership';
import { keepFocusOnTouch } from './touch-focus';

export function startBrowserApp(device: Device, ownership: TabOwnership): void {
  enableKeyboardControls();
  enableSlowPresses();
  keepFocusOnTouch();
  registerRootComponent(() => createElement(BrowserApp, { device, ownership }));
}
