import { useLingui } from '@lingui/react/macro';
import type { ChosenSlots } from '@snackbox/core/records/box';
import { findActiveRecord } from '@snackbox/core/records/household-state';
import { listPackingItems } from '@snackbox/core/rules/contents';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useRecords } from '../../../state/use-household';
import { layoutStyles, Row, Stack } from '../../../ui/layout';
import { StatusLine } from '../../../ui/status';
import { Text } from '../../../ui/text';

interface PackingListProps {
  readonly slots: ChosenSlots;
  /** False for past boxes, to which today's stock is irrelevant. */
  readonly showsStock: boolean;
}

export function PackingList({ slots, showsStock }: PackingListProps): ReactNode {
  const { t } = useLingui();
  const snacks = useRecords('snacks');
  return (
    <Stack role="list" gap="sm">
      {listPackingItems(slots).map(({ snack, count }) => (
        <Row key={snack.id} role="listitem">
          <SnackPicture picture={snack.picture} size={30} />
          <View style={layoutStyles.fill}>
            <Text>{snack.name}</Text>
            {showsStock && !findActiveRecord(snacks, snack.id)?.available && (
              <StatusLine tone="danger" icon={TriangleAlert} text={t`Ran out`} />
            )}
          </View>
          {count > 1 && <Text variant="label">×{count}</Text>}
        </Row>
      ))}
    </Stack>
  );
}
