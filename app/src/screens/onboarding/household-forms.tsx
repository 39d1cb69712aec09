import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { InviteCode } from '@snackbox/core/api/credentials';
import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '@snackbox/core/limits';
import { HouseholdFields } from '@snackbox/core/records/household';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { FormTextField } from '../../forms/form-text-field';
import { NameField } from '../../forms/name-field';
import { useServerAction } from '../../state/use-server-action';
import { useAccount, useSetting } from '../../state/use-services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { useSingleAction } from '../../ui/use-single-action';

const CreateFields = v.pick(HouseholdFields, ['name']);
const JoinFields = v.object({ inviteCode: InviteCode });

export type Membership = EndpointResponse<'joinHousehold'>;

interface HouseholdFormProps {
  readonly enterHousehold: (membership: Membership) => Promise<void>;
}

export function CreateHouseholdForm({ enterHousehold }: HouseholdFormProps): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const language = useSetting('language');
  const form = useForm({ resolver: valibotResolver(CreateFields), defaultValues: { name: '' } });
  const creation = useServerAction(async ({ name }: v.InferOutput<typeof CreateFields>) => {
    await enterHousehold(await callApi('createHousehold', { body: { name, language } }));
  });
  const submission = useSingleAction(form.handleSubmit(creation.runAction));

  return (
    <Card>
      <NameField
        control={form.control}
        name="name"
        label={t`Household name`}
        hint={t`Your family name, for example.`}
        lengthLimit={MAX_HOUSEHOLD_NAME_LENGTH}
        error={creation.errorMessage}
        onSubmitEditing={submission.runAction}
      />
      <Button
        variant="primary"
        label={t`Create household`}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
    </Card>
  );
}

export function JoinHouseholdForm({ enterHousehold }: HouseholdFormProps): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const form = useForm({
    resolver: valibotResolver(JoinFields),
    defaultValues: { inviteCode: '' },
  });
  const joining = useServerAction(async (body: v.InferOutput<typeof JoinFields>) => {
    await enterHousehold(await callApi('joinHousehold', { body }));
  });
  const submission = useSingleAction(form.handleSubmit(joining.runAction));

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t`Invite code`}
        hint={t`The other parent finds it in Settings.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        error={joining.errorMessage}
        getErrorMessage={() => t`An invite code has six letters and digits.`}
        onSubmitEditing={submission.runAction}
      />
      <Button
        label={t`Join household`}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
    </Card>
  );
}
