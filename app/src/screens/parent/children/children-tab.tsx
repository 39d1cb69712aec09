import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import { listAllergens } from '@snackbox/core/rules/allergies';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ReactNode } from 'react';
import { Avatar } from '../../../pictures/avatar';
import { useChildren } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { StatusLine } from '../../../ui/status';
import { useAllergenNames } from '../allergies/allergen-names';
import { useParentLinks } from '../parent-links';
import { ParentList } from '../parent-list';

function ChildRow({ child }: { readonly child: Child }): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const getAllergenNames = useAllergenNames();
  const allergenNames = getAllergenNames(...listAllergens([child]));
  const { id: childId, dailyConfirmLimit: limit } = child;
  return (
    <Stack role="group" aria-label={child.name} gap="sm">
      <ListRow
        title={child.name}
        picture={<Avatar child={child} size={56} />}
        hint={t`Can send a box ${plural(limit, { one: 'once', other: '# times' })} a day`}
        onPress={() => openPage('ChildEditor', { recordId: childId })}
      />
      {allergenNames !== '' && (
        <StatusLine tone="warning" icon={TriangleAlert} text={t`Allergies: ${allergenNames}`} />
      )}
      <Row wraps>
        <Button
          label={t`Allergies`}
          icon={WheatOff}
          onPress={() => openPage('Allergies', { childId })}
        />
        <Button
          label={t`Food card`}
          icon={Printer}
          onPress={() => openPage('FoodCard', { childId })}
        />
      </Row>
    </Stack>
  );
}

export function ChildrenTab(): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const children = useChildren();
  return (
    <ParentList
      header={
        <Button
          variant="primary"
          label={t`Add child`}
          icon={Plus}
          onPress={() => openPage('ChildEditor', {})}
        />
      }
      items={children}
      itemsPerScreen={5}
      renderItem={(child) => <ChildRow child={child} />}
      emptyState={
        <Intro
          level={2}
          icon={Users}
          title={t`No children yet`}
          message={t`Add a child, and their tile appears on the start screen.`}
        />
      }
    />
  );
}
