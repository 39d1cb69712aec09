import { useLingui } from '@lingui/react/macro';
import { isChildSelected } from '@snackbox/core/records/child-selection';
import type { Snack } from '@snackbox/core/records/snack';
import { memo, type ReactNode } from 'react';
import { CATEGORY_NAMES } from '../../../locales/category-names';
import { CategoryBadge } from '../../../pictures/category-badge';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useChildren, useSubmitCommand } from '../../../state/use-household';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { Switch } from '../../../ui/toggles';
import { useParentLinks } from '../parent-links';

function useSnackFacts(snack: Snack): string[] {
  const { t } = useLingui();
  const childNames = useChildren()
    .filter((child) => isChildSelected(snack.offeredTo, child.id))
    .map((child) => child.name)
    .join(', ');

  const facts = [t(CATEGORY_NAMES[snack.category])];
  if (!snack.available) facts.push(t`Unavailable`);
  if (snack.offeredTo.kind === 'only')
    facts.push(childNames === '' ? t`Offered to nobody` : t`Only for ${childNames}`);
  return facts;
}

export const SnackRow = memo(function SnackRow({ snack }: { readonly snack: Snack }): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const submitCommand = useSubmitCommand();
  const facts = useSnackFacts(snack);
  const { id: snackId, name } = snack;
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
        <Switch
          label={t`${name} available`}
          value={snack.available}
          onChange={(available) => void submitCommand({ type: 'markStock', snackId, available })}
        />
      }
      onPress={() => openPage('SnackEditor', { recordId: snackId })}
    />
  );
});
