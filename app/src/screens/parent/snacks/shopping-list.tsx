import { useLingui } from '@lingui/react/macro';
import type { Snack } from '@snackbox/core/records/snack';
import { getFavoriteIds } from '@snackbox/core/rules/favorites';
import { isOnShoppingList } from '@snackbox/core/rules/shopping';
import { sortSnacks } from '@snackbox/core/rules/snack-order';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useActiveSnacks, useRecords, useSubmitCommand } from '../../../state/use-household';
import { useSetting } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { FlexColumn, layoutStyles, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { Checkbox } from '../../../ui/toggles';
import { ParentList } from '../parent-list';
import { useSharing } from '../use-sharing';

const MIN_TEXT_WIDTH = 120;

type Shortage = 'low' | 'out';

interface ShoppingItemProps {
  readonly snack: Snack;
  readonly isFavorite: boolean;
  readonly onToggle: () => void;
}

function ShoppingItem({ snack, isFavorite, onToggle }: ShoppingItemProps): ReactNode {
  const { t } = useLingui();
  const isNeeded = isOnShoppingList(snack);
  const shortage = snack.available ? t`Running low` : t`Ran out`;
  const facts = [isNeeded ? shortage : t`Restocked`];
  if (isFavorite) facts.push(t`favorite`);
  if (snack.note !== '') facts.push(snack.note);
  return (
    <Checkbox label={[snack.name, ...facts].join(', ')} value={!isNeeded} onChange={onToggle}>
      <Row gap="md" wraps style={layoutStyles.fill}>
        <SnackPicture picture={snack.picture} size={44} />
        <FlexColumn minWidth={MIN_TEXT_WIDTH}>
          <Text>{snack.name}</Text>
          <Text variant="caption" color="quietText">
            {facts.join(' · ')}
          </Text>
        </FlexColumn>
      </Row>
    </Checkbox>
  );
}

export function ShoppingList(): ReactNode {
  const { t } = useLingui();
  const { shareText } = useSharing();
  const submitCommand = useSubmitCommand();
  const favoriteIds = new Set(
    [...useRecords('favorites').values()].flatMap(({ recentBoxes }) => [
      ...getFavoriteIds(recentBoxes),
    ]),
  );
  // A ticked snack stays listed while this view is open, so that a wrong tick can be undone.
  const [tickedShortages, setTickedShortages] = useState<ReadonlyMap<string, Shortage>>(new Map());
  const listedSnacks = useActiveSnacks().filter(
    (snack) => isOnShoppingList(snack) || tickedShortages.has(snack.id),
  );
  const snacks = sortSnacks(listedSnacks, useSetting('language'), favoriteIds);
  const neededSnacks = snacks.filter(isOnShoppingList);

  function toggleSnack(snack: Snack): void {
    const snackId = snack.id;
    if (isOnShoppingList(snack)) {
      setTickedShortages(new Map(tickedShortages).set(snackId, snack.available ? 'low' : 'out'));
      void submitCommand({ type: 'markStock', snackId, stock: 'full' });
    } else {
      void submitCommand({
        type: 'markStock',
        snackId,
        stock: tickedShortages.get(snackId) ?? 'out',
      });
    }
  }

  function shareList(): Promise<void> {
    const lines = neededSnacks.map(({ name, note }) =>
      note === '' ? `• ${name}` : `• ${name} (${note})`,
    );
    return shareText([t`Shopping list`, ...lines].join('\n'));
  }

  return (
    <ParentList
      header={
        <>
          <Heading level={2}>{t`Shopping list`}</Heading>
          <Button
            label={t`Share list`}
            icon={Share}
            isDisabled={neededSnacks.length === 0}
            onPress={shareList}
          />
        </>
      }
      items={snacks}
      renderItem={(snack) => (
        <ShoppingItem
          snack={snack}
          isFavorite={favoriteIds.has(snack.id)}
          onToggle={() => toggleSnack(snack)}
        />
      )}
      emptyState={
        <Text
          color="quietText"
          isCentered
        >{t`Nothing to buy. Snacks appear here when they run low or out.`}</Text>
      }
    />
  );
}
