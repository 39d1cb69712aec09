import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar } from '../../../pictures/avatar';
import { useChildren } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { ListCell, ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useParentLinks } from '../parent-links';
import { TabList } from '../tab-list';

function ChildRow({ child }: { readonly child: Child }): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const limit = child.dailyConfirmLimit;
  return (
    <ListRow
      title={child.name}
      picture={<Avatar child={child} size={56} />}
      details={
        <Text variant="caption" color="quietText">
          {t`Can send a box ${plural(limit, { one: 'once', other: '# times' })} a day`}
        </Text>
      }
      onPress={() => openPage('ChildEditor', { recordId: child.id })}
    />
  );
}

export function ChildrenTab(): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const children = useChildren();
  return (
    <TabList
      header={
        <Button
          variant="primary"
          label={t`Add child`}
          icon={Plus}
          onPress={() => openPage('ChildEditor', {})}
        />
      }
      items={children}
      renderItem={({ item: child, index }) => (
        <ListCell index={index} count={children.length}>
          <ChildRow child={child} />
        </ListCell>
      )}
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
