import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { layoutStyles, Stack } from './layout';
import { Heading, Text } from './text';
import { createStyleHook, RADIUS, SPACING } from './theme';

interface IntroProps {
  readonly icon: Glyph;
  readonly title: string;
  readonly message?: string;
  readonly level?: 1 | 2;
}

/** A large icon, a heading and a sentence: the top of a form, or the empty state of a list. */
export function Intro({ icon, title, message, level = 1 }: IntroProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" isCentered style={styles.intro}>
      <View style={[layoutStyles.centered, styles.circle]}>
        <Icon glyph={icon} size={34} color="quietText" />
      </View>
      <Heading level={level} isCentered>
        {title}
      </Heading>
      {message !== undefined && (
        <Text color="quietText" isCentered>
          {message}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) => ({
  intro: { paddingVertical: SPACING.md },
  circle: {
    width: 76,
    height: 76,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.shelf,
  },
}));
