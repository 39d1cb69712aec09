// Replaces the native modules. Each fake resets its own state before every test.
import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import safeAreaContext from 'react-native-safe-area-context/jest/mock';
import { backgroundTaskModule, taskManagerModule } from './fakes/background-task';
import { imageManipulatorModule } from './fakes/image-manipulator';
import { imagePickerModule } from './fakes/image-picker';
import { localAuthenticationModule } from './fakes/local-authentication';
import { localizationModule } from './fakes/localization';
import { secureStoreModule } from './fakes/secure-store';
import { clipboardModule, fileSystemModule, printModule, sharingModule } from './fakes/sharing';
import { speechModule } from './fakes/speech';
import { sqliteModule } from './fakes/sqlite';

jest.doMock('expo-background-task', () => backgroundTaskModule);
jest.doMock('expo-clipboard', () => clipboardModule);
jest.doMock('expo-crypto', () => ({ randomUUID }));
jest.doMock('expo-device', () => ({ deviceName: 'Kitchen tablet', modelName: 'Tablet 10' }));
jest.doMock('expo-file-system', () => fileSystemModule);
jest.doMock('expo-image-manipulator', () => imageManipulatorModule);
jest.doMock('expo-image-picker', () => imagePickerModule);
jest.doMock('expo-local-authentication', () => localAuthenticationModule);
jest.doMock('expo-localization', () => localizationModule);
jest.doMock('expo-print', () => printModule);
jest.doMock('expo-secure-store', () => secureStoreModule);
jest.doMock('expo-sharing', () => sharingModule);
jest.doMock('expo-speech', () => speechModule);
jest.doMock('expo-sqlite', () => sqliteModule);
jest.doMock('expo-task-manager', () => taskManagerModule);
jest.doMock('react-native-safe-area-context', () => safeAreaContext);
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// With a cold cache, Babel compiles the app's lazy modules while a `findBy` query waits.
configure({ asyncUtilTimeout: 60_000 });
