import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import {
  useActiveSnacks,
  useChildren,
  useRecords,
  useSchedule,
} from '../../../state/use-household';
import { Card } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Heading } from '../../../ui/text';
import { CheckMark } from '../../../ui/toggles';
import { useParentLinks } from '../parent-links';
import { ChoosingTimeField } from '../schedule-fields';

interface StepProps {
  readonly title: string;
  readonly hint: string;
  readonly isDone: boolean;
  readonly onPress: () => void;
}

function Step({ title, hint, isDone, onPress }: StepProps): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      title={title}
      spokenLabel={isDone ? t`${title}, done` : title}
      picture={<CheckMark isChecked={isDone} />}
      hint={isDone ? undefined : hint}
      onPress={onPress}
    />
  );
}

export function SetupGuide(): ReactNode {
  const { t } = useLingui();
  const links = useParentLinks();
  const { choosingTime } = useSchedule();
  const hasChild = useChildren().length > 0;
  const hasSnack = useActiveSnacks().length > 0;
  const hasRecipient = useRecords('recipients').size > 0;
  return (
    <Card>
      <Heading level={2}>{t`Ready in two minutes`}</Heading>
      <Step
        title={t`Add a child`}
        hint={t`A name, a colour and an animal.`}
        isDone={hasChild}
        onPress={() => links.openPage('ChildEditor', {})}
      />
      <Step
        title={t`Choose snacks`}
        hint={t`Tap what you have at home.`}
        isDone={hasSnack}
        onPress={() => links.openPage('CommonFoods', {})}
      />
      <Step
        title={t`Add a recipient`}
        hint={t`The number of whoever packs the box.`}
        isDone={hasRecipient}
        onPress={() => links.openPage('RecipientEditor', {})}
      />
      <ChoosingTimeField value={choosingTime} />
      <Step
        title={t`Hand the device over`}
        hint={t`Locks this area, so your child can fill a first box.`}
        isDone={false}
        onPress={links.leaveParentArea}
      />
    </Card>
  );
}
