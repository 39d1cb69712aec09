import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  MAX_DAILY_TEST_TEXTS_PER_NUMBER,
  MAX_DAILY_TEXTS_PER_HOUSEHOLD,
} from '@snackbox/core/limits';
import type { Delivery, TextFailureCode } from '@snackbox/core/records/delivery';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StatusLine } from '../../ui/status';

const FAILURE_MESSAGES: Record<TextFailureCode, MessageDescriptor> = {
  'may-have-arrived': msg`The text may have arrived, but the SMS service didn't confirm it.`,
  'gateway-rejected': msg`The SMS service refused the text.`,
  'gateway-unreachable': msg`The SMS service couldn't be reached.`,
  'recipient-opted-out': msg`This number replied STOP. To get texts again, reply START.`,
  'number-not-textable': msg`This number can't receive texts. Is it a landline?`,
  'country-not-allowed': msg`Texts to this country aren't switched on. Ask whoever runs your server.`,
  'no-credit': msg`The SMS account has run out of credit. Ask whoever runs your server.`,
  'household-limit-reached': msg`Your household has reached its limit of ${MAX_DAILY_TEXTS_PER_HOUSEHOLD} texts a day.`,
  'test-limit-reached': msg`This number has reached its limit of ${MAX_DAILY_TEST_TEXTS_PER_NUMBER} test texts a day.`,
  'server-limit-reached': msg`The server has reached its daily limit of texts.`,
  expired: msg`The text waited for over an hour and was not sent.`,
};

interface DeliveryStatusProps {
  /** What the line is about, such as the recipient's label. */
  readonly subject: string;
  readonly delivery: Delivery | undefined;
}

export function DeliveryStatus({ subject, delivery }: DeliveryStatusProps): ReactNode {
  const { t } = useLingui();
  if (delivery?.failure) {
    const { code, detail } = delivery.failure;
    const explanation = t(FAILURE_MESSAGES[code]);
    const reason = detail === null ? explanation : `${explanation} (${detail})`;
    return <StatusLine tone="danger" icon={TriangleAlert} text={t`${subject}: ${reason}`} />;
  }
  switch (delivery?.status) {
    case 'accepted':
      return <StatusLine tone="neutral" icon={Check} text={t`${subject}: sent`} />;
    case 'pending':
      return (
        <StatusLine tone="neutral" icon={Hourglass} text={t`${subject}: waiting to be sent`} />
      );
    default:
      return <StatusLine tone="neutral" icon={Minus} text={t`${subject}: not sent`} />;
  }
}
