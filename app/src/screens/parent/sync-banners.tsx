import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isClockSkewed } from '@snackbox/core/rules/box-date';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection, useSyncState, useUnsentCount } from '../../state/use-household';
import { Banner } from '../../ui/status';

function OfflineBanner(): ReactNode {
  const { t } = useLingui();
  const unsentCount = useUnsentCount();
  const text =
    unsentCount === 0
      ? t`This device is offline. Changes are saved here and sent later.`
      : t`This device is offline. ${plural(unsentCount, { one: '# change is', other: '# changes are' })} waiting to be sent.`;
  return <Banner tone="warning" icon={CloudOff} text={text} />;
}

/** Whatever a parent should know about this device's connection, storage and clock. */
export function SyncBanners(): ReactNode {
  const { t } = useLingui();
  const connection = useSyncState((state) => state.connection);
  const isStorageFailing = useSyncState((state) => state.isStorageFailing);
  const wasStorageCorrupt = useSyncState((state) => state.wasStorageCorrupt);
  const { hasRejectedUpload } = useStore(useConnection().photoSync.store);
  const hasWrongClock = useSyncState(({ cursor }) => isClockSkewed(cursor.clockOffsetMs));
  return (
    <>
      {connection === 'offline' && <OfflineBanner />}
      {connection === 'update-needed' && (
        <Banner
          tone="warning"
          icon={Download}
          text={t`Please update the app. Your changes are safe here and will be sent afterwards.`}
        />
      )}
      {isStorageFailing && (
        <Banner
          tone="danger"
          icon={HardDrive}
          text={t`This device can't save right now. Free up some storage.`}
        />
      )}
      {wasStorageCorrupt && (
        <Banner
          tone="danger"
          icon={HardDrive}
          text={t`Some data on this device was damaged and has been set aside. Please check today's boxes.`}
        />
      )}
      {hasRejectedUpload && (
        <Banner
          tone="warning"
          icon={ImageOff}
          text={t`The server refused a photo, so only this device shows it. Choose another picture for that snack.`}
        />
      )}
      {hasWrongClock && (
        <Banner
          tone="warning"
          icon={Clock}
          text={t`This device's date is wrong, so boxes get the wrong day. Correct it in the device's settings.`}
        />
      )}
    </>
  );
}
