import { useLingui } from '@lingui/react/macro';
import type { Stock } from '@snackbox/core/commands/snacks';
import { isChildSelected } from '@snackbox/core/records/child-selection';
import type { Snack } from '@snackbox/core/records/snack';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { memo, type ReactNode } from 'react';
import { CATEGORY_NAMES } from '../../../locales/category-names';
import { CategoryBadge } from '../../../pictures/category-badge';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useChildren, useSubmitCommand } from '../../../state/use-household';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { IconToggle, Switch } from '../../../ui/toggles';
import { useRiskDescription } from '../allergies/use-risk-description';
import { useParentLinks } from '../parent-links';

function useSnackFacts(snack: Snack): string[] {
  const { t } = useLingui();
  const children = useChildren();
  const describeRisk = useRiskDescription();
  const childNames = children
    .filter((child) => isChildSelected(snack.offeredTo, child.id))
    .map((child) => child.name)
    .join(', ');

  const facts = [t(CATEGORY_NAMES[snack.category])];
  if (!snack.available) facts.push(t`Unavailable`);
  if (snack.runningLow) facts.push(t`Running low`);
  if (snack.offeredTo.kind === 'only') {
    facts.push(childNames === '' ? t`Offered to nobody` : t`Only for ${childNames}`);
  }
  for (const child of children) {
    const childName = child.name;
    const reason = describeRisk(snack, child);
    if (reason !== undefined) facts.push(t`Hidden from ${childName} (${reason})`);
  }
  return facts;
}

export const SnackRow = memo(function SnackRow({ snack }: { readonly snack: Snack }): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const submitCommand = useSubmitCommand();
  const facts = useSnackFacts(snack);
  const { id: snackId, name } = snack;

  function markStock(stock: Stock): void {
    void submitCommand({ type: 'markStock', snackId, stock });
  }

  return (
    <ListRow
      title={name}
      spokenLabel={[name, ...facts].join(', ')}
      picture={<SnackPicture picture={snack.picture} size={44} isUnavailable={!snack.available} />}
      details={
        <Row gap="xs">
          <CategoryBadge category={snack.category} size={16} />
          <Text variant="caption" color="quietText">
            {facts.join(' · ')}
          </Text>
        </Row>
      }
      accessory={
        <Row gap="xs">
          {snack.available && (
            <IconToggle
              label={t`${name} running low`}
              icon={ShoppingCart}
              value={snack.runningLow}
              onChange={(isLow) => markStock(isLow ? 'low' : 'full')}
            />
          )}
          <Switch
            label={t`${name} available`}
            value={snack.available}
            onChange={(isAvailable) => markStock(isAvailable ? 'full' : 'out')}
          />
        </Row>
      }
      onPress={() => openPage('SnackEditor', { recordId: snackId })}
    />
  );
});
