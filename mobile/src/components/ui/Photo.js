import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bearer } from '../../api/client';
import { absoluteUrl } from '../../config';
import { useOnline } from '../../state/network';
import { useSession } from '../../state/session';
import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Picture } from './Picture';

function sourceOf(url, thumb, token) {
  // The session goes to our own server only.
  if (!url.startsWith('/')) return { uri: url };
  return {
    uri: absoluteUrl(thumb ? `${url}?size=thumb` : url),
    headers: token ? { Authorization: bearer(token) } : undefined,
  };
}

export function Photo({
  url,
  thumb,
  isPrivate,
  label = '',
  contentFit = 'cover',
  style,
}) {
  'use memo';
  const styles = useStyles();
  const token = useSession((state) => (isPrivate ? state.token : null));
  const source = useMemo(
    () => url && sourceOf(url, thumb, token),
    [url, thumb, token],
  );
  // A photo that failed gets another try when the connection changes.
  const attempt = `${useOnline()} ${url}`;
  const [failedAttempt, setFailedAttempt] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      {source && failedAttempt !== attempt ? (
        <Picture
          source={source}
          accessibilityLabel={label}
          accessible={Boolean(label)}
          contentFit={contentFit}
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          recyclingKey={url}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={22} color="quiet" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.wash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
