import { useLingui } from '@lingui/react/macro';
import type { ChosenSnack, ConfirmationConflict } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import PackageOpen from 'lucide-react-native/icons/package-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useRecords } from '../../../state/use-household';
import { Banner } from '../../../ui/status';
import { useRiskDescription } from '../allergies/use-risk-description';
import type { BoxFacts, BoxProps } from './use-box-facts';

function AllergyBanner({
  child,
  facts,
}: {
  readonly child: Child;
  readonly facts: BoxFacts;
}): ReactNode {
  const { t } = useLingui();
  const snacks = useRecords('snacks');
  const describeRisk = useRiskDescription();

  function describeSnack({ id, name }: ChosenSnack): string {
    const snack = snacks.get(id);
    const reason = (snack && describeRisk(snack, child)) ?? t`Changed since it was chosen`;
    return `${name} (${reason})`;
  }

  const lines = facts.allergyWarnings.map(({ snack }) => describeSnack(snack));
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      text={[t`Allergy warning. Keep this out of the box:`, ...lines].join('\n')}
    />
  );
}

/** Whatever a parent must know before packing a box, most urgent first. */
export function BoxBanners({
  box,
  child,
  facts,
}: BoxProps & { readonly facts: BoxFacts }): ReactNode {
  const { t } = useLingui();
  const childName = child.name;
  const conflictMessages: Record<ConfirmationConflict, string> = {
    'confirmation-outdated': t`An earlier choice arrived late from another device. This newer box is the one to pack.`,
    'daily-limit-reached': t`A different choice arrived from another device after the daily limit. This box is the one to pack.`,
    'box-packed': t`${childName} chose something else on another device after this box was packed. The box stays as it is, so tell them what is in it.`,
  };
  return (
    <>
      {facts.allergyWarnings.length > 0 && <AllergyBanner child={child} facts={facts} />}
      {box.packing.outdated && (
        <Banner
          tone="danger"
          icon={PackageOpen}
          text={t`What was packed is not what ${childName} chose last. Please repack from this list.`}
        />
      )}
      {facts.swap && (
        <Banner
          tone="warning"
          icon={ArrowLeftRight}
          text={t`Something in this box can't be packed. ${childName} can swap it or leave a gap.`}
        />
      )}
      {box.conflict && <Banner tone="warning" icon={Info} text={conflictMessages[box.conflict]} />}
    </>
  );
}
