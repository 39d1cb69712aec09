import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NewPinForm } from '../../../forms/new-pin-form';
import { Button } from '../../../ui/button';
import { FormScreen } from '../../../ui/screen';
import type { PageProps } from '../parent-links';

export function PinEditorScreen({ onClose }: PageProps<'PinEditor'>): ReactNode {
  const { t } = useLingui();
  return (
    <FormScreen>
      <NewPinForm onSaved={onClose} />
      <Button variant="plain" label={t`Cancel`} onPress={onClose} />
    </FormScreen>
  );
}
