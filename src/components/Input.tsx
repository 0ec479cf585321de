import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CARD_PADDING, MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { fontFamilies, textVariants } from '../theme/typography';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  variant?: 'outlined' | 'filled';
  isMono?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The text box that every field shares. Autocorrection is off, because it corrupts names and addresses. */
export function Input({
  variant = 'outlined',
  isMono,
  isInvalid,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: InputProps) {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.editable === false;
  return (
    <View
      style={[
        styles.box,
        styles[variant],
        isReadOnly && styles.readOnly,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={textVariants.body.maxScale}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          isMono && styles.mono,
          isReadOnly && styles.readOnlyText,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  outlined: { minHeight: 48, borderColor: colors.border, backgroundColor: colors.surface },
  filled: {
    minHeight: MIN_TOUCH_SIZE,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  readOnly: { backgroundColor: 'transparent' },
  readOnlyText: { color: colors.textMuted },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: fontFamilies.sans.regular,
    fontSize: textVariants.body.fontSize,
    // The box's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: fontFamilies.mono.regular },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginRight: -CARD_PADDING,
    marginVertical: -1,
  },
}));
