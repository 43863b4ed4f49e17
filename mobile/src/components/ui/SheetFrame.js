import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { GestureRoot, SlideUp } from './motion';
import { RevealingScroll } from './RevealingScroll';
import { Text } from './Text';

/** An open bottom sheet. `above` is drawn over it, in the same window. */
export function SheetFrame({
  title,
  onClose,
  footer,
  scroll = true,
  above,
  children,
}) {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();

  const heading = (
    <View collapsable={false}>
      <View style={styles.grip} />
      <View style={styles.heading}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          color="quiet"
          onPress={onClose}
        />
      </View>
    </View>
  );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SlideUp
            handle={heading}
            onDismiss={onClose}
            style={[
              styles.sheet,
              {
                marginTop: insets.top + space(6),
                paddingBottom: Math.max(insets.bottom, space(4)),
              },
            ]}
          >
            {scroll ? (
              <RevealingScroll style={styles.scroll} contentStyle={styles.body}>
                {children}
              </RevealingScroll>
            ) : (
              <View style={[styles.scroll, styles.body]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </SlideUp>
        </KeyboardAvoidingView>
        {above}
      </GestureRoot>
    </Modal>
  );
}

const useStyles = makeStyles(
  ({ colors, columnWidth, dark, gutter, radius, space }) => ({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      alignItems: 'center',
      backgroundColor: colors.scrim,
    },
    sheet: {
      width: '100%',
      maxWidth: columnWidth,
      flexShrink: 1,
      backgroundColor: dark ? colors.panel : colors.page,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    grip: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: space(2),
      borderRadius: radius.pill,
      backgroundColor: colors.control,
    },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: gutter,
      paddingRight: space(2),
      paddingVertical: space(1),
    },
    title: { flex: 1 },
    scroll: { flexGrow: 0, flexShrink: 1 },
    body: {
      paddingHorizontal: gutter,
      paddingVertical: space(2),
      gap: space(4),
    },
    footer: { paddingHorizontal: gutter, paddingTop: space(3), gap: space(2) },
  }),
);
