import { createContext, useContext } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { makeStyles } from '../../theme';
import { IconButton, Stack, Text } from '../ui';
import { useGoBack } from './useGoBack';

/** True on screens that slide up: they are closed, not left. */
export const SlidesUpContext = createContext(false);

function BackButton({ onPress }) {
  const goBack = useGoBack();
  const slidesUp = useContext(SlidesUpContext);
  useHardwareBack(onPress);
  return (
    <IconButton
      variant="outlined"
      icon={slidesUp ? 'close' : 'chevron-back'}
      label={slidesUp ? 'Close' : 'Back'}
      onPress={onPress ?? goBack}
    />
  );
}

export function ScreenHeader({ title, subtitle, large, actions, onBack }) {
  const styles = useStyles();
  return (
    <Stack
      row
      gap={large ? 2 : 3}
      style={[styles.header, large && styles.large]}
    >
      {!large && <BackButton onPress={onBack} />}
      <Stack grow gap={0}>
        {Boolean(title) && (
          <Text
            variant={large ? 'title' : 'header'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant={large ? 'body' : 'caption'}
            color="quiet"
            numberOfLines={large ? 2 : 1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Stack>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({
  header: {
    minHeight: 64,
    paddingHorizontal: gutter,
    paddingVertical: space(2),
  },
  large: { minHeight: 72, paddingTop: space(4) },
}));
