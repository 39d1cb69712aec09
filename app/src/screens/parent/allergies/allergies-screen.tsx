import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import { getWorstRiskForChild } from '@snackbox/core/rules/allergies';
import type { ReactNode } from 'react';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useChildOrClose } from '../../../state/use-household';
import { ListRow } from '../../../ui/list-row';
import { PageHeader } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { Heading, Text } from '../../../ui/text';
import { useParentLinks, type PageProps } from '../parent-links';
import { ParentList } from '../parent-list';
import { useSortedSnacks } from '../use-sorted-snacks';
import { AllergyChecklist } from './allergy-checklist';
import { UncheckedBanner } from './unchecked-banner';
import { useRiskDescription } from './use-risk-description';

function HiddenSnackRow({
  snack,
  child,
}: {
  readonly snack: Snack;
  readonly child: Child;
}): ReactNode {
  const { openPage } = useParentLinks();
  const describeRisk = useRiskDescription();
  const reason = describeRisk(snack, child);
  return (
    <ListRow
      title={snack.name}
      spokenLabel={[snack.name, reason].join(', ')}
      picture={<SnackPicture picture={snack.picture} size={44} />}
      details={
        <Text variant="caption" color="quietText">
          {reason}
        </Text>
      }
      onPress={() => openPage('AllergenCheck', { snackId: snack.id })}
    />
  );
}

export function AllergiesScreen({ childId, onClose }: PageProps<'Allergies'>): ReactNode {
  const { t } = useLingui();
  const child = useChildOrClose(childId, onClose);
  const snacks = useSortedSnacks();
  if (!child) return <Screen />;

  const childName = child.name;
  const hiddenSnacks = snacks.filter((snack) => getWorstRiskForChild(snack, child) !== null);
  return (
    <Screen>
      <PageHeader title={t`Allergies: ${childName}`} onBack={onClose} />
      <ParentList
        header={
          <>
            <Text color="quietText">{t`${childName} sees only snacks that you have checked as free of these. Always read the packet too: recipes change.`}</Text>
            <AllergyChecklist child={child} />
            <UncheckedBanner />
            {hiddenSnacks.length > 0 && <Heading level={2}>{t`Hidden from ${childName}`}</Heading>}
          </>
        }
        items={hiddenSnacks}
        renderItem={(snack) => <HiddenSnackRow snack={snack} child={child} />}
      />
    </Screen>
  );
}
