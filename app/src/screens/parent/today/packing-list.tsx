import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { getConfirmationKey, type ConfirmedBox } from '@snackbox/core/rules/confirmation';
import {
  getFoodKey,
  isSameFood,
  listPackingItems,
  type PackingItem,
} from '@snackbox/core/rules/contents';
import { isSnackPickable } from '@snackbox/core/rules/offer';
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
  readonly child: Child;
  readonly facts: BoxFacts;
}

function useItemTexts({ item: { snack, count }, child, facts }: ItemProps): {
  title: string;
  note: string;
  problem: string;
} {
  const { t } = useLingui();
  const currentSnack = useRecords('snacks').get(snack.id);
  const risk = facts.allergyWarnings.find((warning) => isSameFood(warning.snack, snack))?.risk;

  function describeProblem(): string {
    if (risk) return risk === 'contains' ? t`Do not pack` : t`Not checked`;
    if (!facts.swap?.snackIds.includes(snack.id)) return '';
    if (currentSnack?.available === false) return t`Ran out`;
    // A swap names snack ids, so it can cover a safe food that shares its id with a warned one.
    return isSnackPickable(currentSnack, child) ? '' : t`No longer offered`;
  }

  return {
    title: count > 1 ? `${snack.name} ×${count}` : snack.name,
    note: facts.isCurrent ? (currentSnack?.note ?? '') : '',
    problem: describeProblem(),
  };
}

function PackingRow({
  item,
  child,
  facts,
  tickableBox,
}: ItemProps & { readonly tickableBox: ConfirmedBox | undefined }): ReactNode {
  const submitCommand = useSubmitCommand();
  const { title, note, problem } = useItemTexts({ item, child, facts });
  const snackId = item.snack.id;
  const isRuledOut = facts.allergyWarnings.some(({ snack }) => isSameFood(snack, item.snack));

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
  readonly child: Child;
  readonly facts: BoxFacts;
  /** The box, if its items can be ticked off. */
  readonly tickableBox: ConfirmedBox | undefined;
}

export function PackingList({ child, facts, tickableBox }: PackingListProps): ReactNode {
  return (
    <View role="list">
      {listPackingItems(facts.slots).map((item) => (
        <View key={getFoodKey(item.snack)} role="listitem">
          <PackingRow item={item} child={child} facts={facts} tickableBox={tickableBox} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ plainRow: { minHeight: 40 } });
