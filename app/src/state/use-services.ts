import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { SubmitError } from '@snackbox/core/sync/local-state';
import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import { REJECTION_MESSAGES } from '../locales/rejection-messages';
import type { Account } from './account';
import type { Services, Toast } from './services';
import type { DeviceSettings } from './settings';

export const ServicesContext = createContext<Services | null>(null);

// A context and not a store selector, so that screens never render with the account removed.
export const AccountContext = createContext<Account | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <ServicesContext>');
  return services;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called while a parent is signed in');
  return account;
}

export function useDevice(): Device {
  return useServices().device;
}

export function useToday(): CalendarDate {
  return useStore(useServices().clock.store, ({ today }) => today);
}

export function useHasPin(): boolean {
  return useStore(useServices().gate.store, ({ hasPin }) => hasPin);
}

export function useSetting<Name extends keyof DeviceSettings>(name: Name): DeviceSettings[Name] {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}

export function useShowToast(): (kind: Toast['kind'], message: string) => void {
  const { toastQueue } = useServices();
  return useCallback(
    (kind, message) =>
      toastQueue.setState(({ toasts }) => ({ toasts: [...toasts, { kind, message }] })),
    [toastQueue],
  );
}

export function useShowRejection(): (code: SubmitError) => void {
  const { t } = useLingui();
  const showToast = useShowToast();
  return useCallback((code) => showToast('error', t(REJECTION_MESSAGES[code])), [showToast, t]);
}

/** The returned function shows a toast if the settings cannot be saved. */
export function useUpdateSettings(): (changes: Partial<DeviceSettings>) => void {
  const { settings } = useServices();
  const showRejection = useShowRejection();
  return (changes) => {
    settings.updateSettings(changes).catch(() => showRejection('storage-failed'));
  };
}
