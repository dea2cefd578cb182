import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useTexts } from '@/contexts/language';
import { makeStyles, useColors, useScheme } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { radius, space, TOUCH_TARGET, typography } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, error, hint, hideLabel, secureTextEntry, style, ...input } = props;
  const t = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" tone="neutral">
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.neutral}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          // Android keyboards learn the words of any field that is not marked as a password.
          {...(revealed && Platform.OS === 'android' && { keyboardType: 'visible-password' })}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.editable === false && styles.locked,
            secureTextEntry && styles.secret,
            focused && styles.focused,
            Boolean(error) && styles.wrong,
            style,
          ]}
        />
        {secureTextEntry && (
          <Touchable
            role="button"
            aria-label={revealed ? t.conceal : t.reveal}
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          >
            <Icon name={revealed ? 'eye-off-outline' : 'eye-outline'} tone="neutral" />
          </Touchable>
        )}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: space.xs },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  multiline: { minHeight: TOUCH_TARGET * 2, textAlignVertical: 'top' },
  locked: { color: colors.neutral, backgroundColor: colors.innerCard },
  secret: { paddingRight: TOUCH_TARGET + space.xs },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.bad, outlineColor: colors.bad },
  eye: {
    position: 'absolute',
    top: 0,
    right: space.xs,
    bottom: 0,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
