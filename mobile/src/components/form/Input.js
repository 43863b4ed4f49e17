import { useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { makeStyles, MAX_TEXT_SCALE, scaleText, useTheme } from '../../theme';
import { Icon, Tappable, Text } from '../ui';
import { RevealContext } from '../ui/RevealingScroll';

/** A `multiline` input that is `compact` starts as one line and grows with its text. */
export function Input({
  label,
  icon,
  prefix,
  trailing,
  invalid,
  multiline,
  compact,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const track = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };

  // The keyboard shortens the page, which can leave the field behind it.
  const box = useRef(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (!focused || !reveal) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(box.current),
    );
    return () => subscription.remove();
  }, [focused, reveal]);

  return (
    <View
      ref={box}
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {icon && <Icon name={icon} color="quiet" />}
      {Boolean(prefix) && <Text color="quiet">{prefix}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={theme.colors.quiet}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={scaleText(
          [
            styles.input,
            multiline && (compact ? styles.growing : styles.multiline),
          ],
          MAX_TEXT_SCALE,
        )}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Looks like an input and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder = 'Choose',
  icon,
  invalid,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Tappable
      label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[styles.box, invalid && styles.invalid]}
    >
      {icon && <Icon name={icon} color="accent" />}
      <Text color={text ? 'text' : 'quiet'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="quiet" />
    </Tappable>
  );
}

const useStyles = makeStyles(
  ({ colors, dark, fieldHeight, radius, space }) => ({
    box: {
      minHeight: fieldHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: space(4),
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: dark ? colors.card : colors.panel,
    },
    focused: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1px ${colors.accent}`,
    },
    invalid: { borderColor: colors.bad, boxShadow: 'none' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: fieldHeight - 2,
      fontSize: 16,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: {
      minHeight: 112,
      paddingTop: space(4),
      paddingBottom: space(4),
      textAlignVertical: 'top',
    },
    growing: {
      minHeight: 44,
      maxHeight: 132,
      paddingTop: 12,
      paddingBottom: 12,
    },
    text: { flex: 1, fontSize: 16, paddingVertical: space(2) },
  }),
);
