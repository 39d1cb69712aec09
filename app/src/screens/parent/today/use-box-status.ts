import { useLingui } from '@lingui/react/macro';
import type { Box } from '@snackbox/core/records/box';
import { getBoxStatus, listCurrentDeliveries } from '@snackbox/core/rules/deliveries';
import { isBoxEmpty } from '@snackbox/core/rules/slots';
import { hasQueuedConfirmation } from '@snackbox/core/sync/send-progress';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDateFormats } from '../../../state/use-date-formats';
import { useRecipients, useSyncState } from '../../../state/use-household';
import type { Status } from '../../../ui/status';

export function useBoxStatus(box: Box): Status {
  const { t } = useLingui();
  const { formatTime } = useDateFormats();
  const recipients = useRecipients();
  const isQueued = useSyncState(({ queue }) => hasQueuedConfirmation(queue, box));
  const boxStatus = useSyncState(({ view }) => getBoxStatus(box, view));

  switch (boxStatus) {
    case 'draft':
      if (box.unlocked) return { tone: 'warning', icon: Pencil, text: t`Being changed` };
      if (isBoxEmpty(box.draftSlots)) {
        return { tone: 'neutral', icon: CircleDashed, text: t`Not chosen yet` };
      }
      return { tone: 'neutral', icon: Pencil, text: t`Draft` };
    case 'confirmed':
      if (isQueued) return { tone: 'warning', icon: Hourglass, text: t`Confirmed, waiting` };
      return { tone: 'success', icon: Check, text: t`Confirmed` };
    case 'sent': {
      const sentTimes = listCurrentDeliveries(box, recipients).map(
        (delivery) => delivery.completedAt ?? 0,
      );
      const time = formatTime(Math.max(...sentTimes));
      return { tone: 'success', icon: CheckCheck, text: t`Sent ${time}` };
    }
    case 'failed':
      return { tone: 'danger', icon: TriangleAlert, text: t`Failed` };
  }
}
