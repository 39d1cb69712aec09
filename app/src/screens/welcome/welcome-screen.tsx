import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../pictures/avatar';
import { Drawing } from '../../pictures/drawing';
import { LOGO } from '../../pictures/logo.generated';
import { FoodPicture } from '../../pictures/snack-picture';
import { Button } from '../../ui/button';
import { Card, layoutStyles, Row, Stack } from '../../ui/layout';
import { FormScreen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const ILLUSTRATION_SIZE = 96;
const ILLUSTRATED_FOODS = ['apple', 'sandwich_cheese', 'pretzel', 'water'];

interface StepProps {
  readonly title: string;
  readonly description: string;
  readonly children: ReactNode;
}

function Step({ title, description, children }: StepProps): ReactNode {
  const { isNarrow } = useTheme();
  return (
    <Card gap="lg" style={!isNarrow && layoutStyles.row}>
      <View style={styles.illustration}>{children}</View>
      <Stack gap="xs" style={!isNarrow && layoutStyles.fill}>
        <Heading level={2}>{title}</Heading>
        <Text variant="caption" color="quietText">
          {description}
        </Text>
      </Stack>
    </Card>
  );
}

export function WelcomeScreen({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <FormScreen>
      <Stack gap="xs">
        <Heading variant="display" isCentered>{t`Welcome to Snackbox`}</Heading>
        <Text
          color="quietText"
          isCentered
        >{t`You decide what's on offer. Your child chooses.`}</Text>
      </Stack>
      <Stack>
        <Step
          title={t`1. Add snacks`}
          description={t`Tap the foods that you have at home, or take your own photos.`}
        >
          <Row gap="xs" wraps>
            {ILLUSTRATED_FOODS.map((iconKey) => (
              <FoodPicture key={iconKey} iconKey={iconKey} size={46} />
            ))}
          </Row>
        </Step>
        <Step
          title={t`2. Add children`}
          description={t`Each child gets a colour and an animal, so nobody needs to read.`}
        >
          <Avatar child={{ avatar: 'fox', color: 'orange' }} size={60} />
          <View style={styles.secondAvatar}>
            <Avatar child={{ avatar: 't-rex', color: 'blue' }} size={60} />
          </View>
        </Step>
        <Step
          title={t`3. Let them pick`}
          description={t`They fill their box, and you get a text with exactly what to pack.`}
        >
          <Drawing data={LOGO} size={ILLUSTRATION_SIZE} />
        </Step>
      </Stack>
      <Stack gap="xs">
        <Button variant="primary" label={t`Get started`} onPress={onClose} />
        <Button variant="plain" label={t`Skip`} onPress={onClose} />
      </Stack>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
  secondAvatar: { position: 'absolute', right: 0, bottom: 0 },
});
