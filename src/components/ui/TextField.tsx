import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { ColorName } from '@/theme/themes';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { GraphemeCounter } from './GraphemeCounter';
import { SectionHeading } from './SectionHeading';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  value: string;
  /**
   * `card` stands on a screen below its label, and `sheet` below the title of a sheet.
   * `row` is a row of a `Card`, with its label as the placeholder.
   */
  variant?: 'card' | 'sheet' | 'row';
  /** Shows a counter. Longer text is kept, for the form's schema to refuse. */
  maxGraphemes?: number;
  error?: string;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  variant = 'card',
  maxGraphemes,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const isRow = variant === 'row';

  useAnnouncement(error);

  const counter = maxGraphemes !== undefined && (
    <View style={[styles.counter, isLargeText && styles.stackedCounter]}>
      <GraphemeCounter text={inputProps.value} maxGraphemes={maxGraphemes} />
    </View>
  );
  const content = (
    <>
      <View style={styles.inputLine}>
        <AppTextInput
          placeholder={isRow ? inputProps.label : undefined}
          accessibilityHint={error}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {!isLargeText && counter}
        {trailing}
      </View>
      {isLargeText && counter}
    </>
  );
  const errorText = error !== undefined && (
    <AppText role="alert" variant="footnote" color="error" style={isRow ? styles.rowError : styles.error}>
      {error}
    </AppText>
  );

  if (isRow) {
    return (
      <View>
        {content}
        {errorText}
      </View>
    );
  }
  return (
    <View>
      {variant === 'card' && <SectionHeading title={inputProps.label} />}
      <View style={styles.frame(variant === 'sheet' ? 'background' : 'surface')}>
        {content}
        {(isFocused || error !== undefined) && (
          <View style={styles.outline(error === undefined ? 'primary' : 'error')} />
        )}
      </View>
      {errorText}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (fill: ColorName) => ({
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[fill],
    boxShadow: theme.shadows.card,
  }),
  outline: (color: ColorName) => ({
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: theme.radius.card,
    borderWidth: 2,
    borderColor: theme.colors[color],
  }),
  inputLine: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
  input: {
    flex: 1,
    minHeight: 52,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  multilineInput: { maxHeight: 200, paddingVertical: theme.spacing.lg, textAlignVertical: 'top' },
  counter: { paddingRight: theme.spacing.md },
  stackedCounter: { alignSelf: 'flex-end', paddingRight: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  error: { marginTop: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
  rowError: {
    marginTop: -theme.spacing.md,
    marginBottom: theme.spacing.md,
    marginHorizontal: theme.spacing.lg,
  },
}));
