import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

function initialsOf(name) {
  const words = name.split(/\s+/).filter((word) => /^[^\s!-/:-@]/.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

export function Avatar({ url, name, size = 44 }) {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (url) return <Photo url={url} thumb style={circle} />;

  const initials = initialsOf(name ?? '');
  return (
    <View aria-hidden style={[styles.blank, circle]}>
      {initials ? (
        <Text
          color="accent"
          maxFontSizeMultiplier={1}
          style={{
            fontSize: size * 0.38,
            lineHeight: size * 0.5,
            fontWeight: '700',
          }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="accent" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blank: {
    backgroundColor: colors.wash,
    borderWidth: 1,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
