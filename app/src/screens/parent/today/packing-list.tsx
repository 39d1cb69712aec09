import { useLingui } from '@lingui/react/macro';
import { getConfirmationKey, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import { getFoodKey, listPackingItems, type PackingItem } from '@snackbox/core/rules/contents';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useRecords, useSubmitCommand } from '../../../state/use-household';
import { Icon } from '../../../ui/icon';
import { layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Checkbox } from '../../../ui/toggles';
import type { BoxFacts } from './use-box-facts';

interface ItemProps {
  readonly item: PackingItem;
  readonly facts: BoxFacts;
}

function useItemTexts({ item: { snack, count }, facts }: ItemProps): {
  title: string;
  note: string;
  problem: string;
} {
  const { t } = useLingui();
  const currentSnack = useRecords('snacks').get(snack.id);
  const risk = facts.allergyWarnings.find((warning) => warning.snack.id === snack.id)?.risk;

  function describeProblem(): string {
    if (risk) return risk === 'contains' ? t`Do not pack` : t`Not checked`;
    if (!facts.swap?.snackIds.includes(snack.id)) return '';
    return currentSnack?.available === false ? t`Ran out` : t`No longer offered`;
  }

  return {
    title: count > 1 ? `${snack.name} ×${count}` : snack.name,
    note: facts.isCurrent ? (currentSnack?.note ?? '') : '',
    problem: describeProblem(),
  };
}

function PackingRow({
  item,
  facts,
  tickableBox,
}: ItemProps & { readonly tickableBox: ConfirmedBox | undefined }): ReactNode {
  const submitCommand = useSubmitCommand();
  const { title, note, problem } = useItemTexts({ item, facts });
  const snackId = item.snack.id;
  const isRuledOut = facts.allergyWarnings.some(({ snack }) => snack.id === snackId);

  const content = (
    <Row style={layoutStyles.fill}>
      <SnackPicture picture={item.snack.picture} size={32} isUnavailable={problem !== ''} />
      <View style={layoutStyles.fill}>
        <Text>{title}</Text>
        {note !== '' && (
          <Text variant="caption" color="quietText">
            {note}
          </Text>
        )}
        {problem !== '' && (
          <Text variant="badge" color="danger">
            {problem}
          </Text>
        )}
      </View>
    </Row>
  );
  if (!tickableBox || isRuledOut) {
    return (
      <Row gap="md" style={styles.plainRow}>
        {isRuledOut && <Icon glyph={Ban} size={26} color="danger" />}
        {content}
      </Row>
    );
  }

  const isTicked = tickableBox.packing.ticks.some(
    (tick) => tick.snackId === snackId && tick.ticked,
  );
  const label = [title, note, problem].filter((text) => text !== '').join(', ');
  const confirmationKey = getConfirmationKey(tickableBox);
  return (
    <Checkbox
      label={label}
      value={isTicked}
      onChange={(ticked) =>
        void submitCommand({ type: 'tickSnack', ...confirmationKey, snackId, ticked })
      }
    >
      {content}
    </Checkbox>
  );
}

interface PackingListProps {
  readonly facts: BoxFacts;
  /** The box, if its items can be ticked off. */
  readonly tickableBox: ConfirmedBox | undefined;
}

export function PackingList({ facts, tickableBox }: PackingListProps): ReactNode {
  return (
    <View role="list">
      {listPackingItems(facts.slots).map((item) => (
        <View key={getFoodKey(item.snack)} role="listitem">
          <PackingRow item={item} facts={facts} tickableBox={tickableBox} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ plainRow: { minHeight: 40 } });
