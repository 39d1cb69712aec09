import type { ReactNode } from 'react';
import { Button } from './button';
import type { Glyph } from './icon';
import { Intro } from './intro';
import { FormScreen } from './screen';
import type { Action } from './use-single-action';

interface MessageScreenProps {
  readonly icon: Glyph;
  readonly title: string;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: Action };
}

export function MessageScreen({ icon, title, message, action }: MessageScreenProps): ReactNode {
  return (
    <FormScreen>
      <Intro icon={icon} title={title} message={message} />
      {action && <Button variant="primary" label={action.label} onPress={action.onPress} />}
    </FormScreen>
  );
}
