import type { ReactNode } from 'react';
import { NewPinForm } from '../../forms/new-pin-form';
import { FormScreen } from '../../ui/screen';

/** Follows sign-in on a device without an owner check. Saving the PIN ends this step. */
export function FirstPinScreen(): ReactNode {
  return (
    <FormScreen>
      <NewPinForm />
    </FormScreen>
  );
}
