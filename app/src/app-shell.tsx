import type { Language } from '@snackbox/core/records/language';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './device/device';
import { LanguageProvider } from './locales/language-provider';
import type { DeviceSettings } from './state/settings';
import { ThemeProvider } from './ui/theme-provider';

interface AppShellProps {
  readonly device: Device;
  readonly language: Language;
  readonly appearance: DeviceSettings['appearance'];
  readonly children: ReactNode;
}

/** The providers that any screen needs, including one shown before the saved state has loaded. */
export function AppShell({ device, language, appearance, children }: AppShellProps): ReactNode {
  useEffect(() => device.setContentLanguage(language), [device, language]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageProvider language={language}>
        <ThemeProvider appearance={appearance} extraTextScale={device.extraTextScale}>
          {children}
        </ThemeProvider>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
