import { useLingui } from '@lingui/react/macro';
import { useServices, useShowToast } from '../../state/use-services';

interface SharingActions {
  readonly copyText: (text: string) => Promise<void>;
  readonly shareText: (text: string) => Promise<void>;
  readonly printPage: (html: string) => Promise<void>;
  readonly sharePage: (html: string) => Promise<void>;
}

/** The returned functions report their result in a toast. */
export function useSharing(): SharingActions {
  const { t } = useLingui();
  const { sharing } = useServices().device;
  const showToast = useShowToast();

  function reportCopied(): void {
    showToast('success', t`Copied`);
  }

  function reportFailure(): void {
    showToast('error', t`This device didn't allow that.`);
  }

  async function shareOrCopy(text: string): Promise<void> {
    if ((await sharing.shareText(text)) === 'copied') reportCopied();
  }

  return {
    copyText: (text) => sharing.copyText(text).then(reportCopied, reportFailure),
    shareText: (text) => shareOrCopy(text).catch(reportFailure),
    printPage: (html) => sharing.printPage(html).catch(reportFailure),
    sharePage: (html) => sharing.sharePage(html).catch(reportFailure),
  };
}
