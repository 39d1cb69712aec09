import Search from 'lucide-react-native/icons/search';
import { startTransition, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { ErrorMessage } from './status';
import { Text, useTextMetrics } from './text';
import { createStyleHook, RADIUS, SPACING, useTheme } from './theme';

interface InputProps extends TextInputProps {
  readonly label: string;
  readonly ref?: Ref<TextInput>;
}

function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const metrics = useTextMetrics('body');
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.quietText}
      maxFontSizeMultiplier={metrics.maxFontSizeMultiplier}
      {...props}
      style={[metrics.style, styles.input, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  readonly hint?: string;
  readonly error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const isInvalid = error !== undefined;
  return (
    <Stack gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input
        label={label}
        aria-invalid={isInvalid}
        style={isInvalid && styles.invalid}
        {...props}
      />
      <ErrorMessage message={error} />
      {hint !== undefined && !isInvalid && (
        <Text variant="caption" color="quietText">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

interface SearchFieldProps {
  readonly label: string;
  /** Called in a transition, so that typing never waits for the results to render. */
  readonly onSearch: (query: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        label={label}
        placeholder={label}
        onChangeText={(query) => startTransition(() => onSearch(query))}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon glyph={Search} color="quietText" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    width: '100%',
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.controlLine,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 42, borderRadius: RADIUS.lg },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
}));
