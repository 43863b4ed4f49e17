import { useState } from 'react';
import { useTheme } from '../../theme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

export function PhotoStrip({ urls, isPrivate, size = 84 }) {
  const { radius } = useTheme();
  const [opened, setOpened] = useState(null);
  if (urls.length === 0) return null;
  return (
    <Stack row wrap gap={2}>
      {urls.map((url, index) => (
        <Tappable
          key={url}
          label={`Open photo ${index + 1} of ${urls.length}`}
          onPress={() => setOpened(index)}
        >
          <Photo
            url={url}
            thumb
            isPrivate={isPrivate}
            style={{ width: size, height: size, borderRadius: radius.button }}
          />
        </Tappable>
      ))}
      <PhotoViewer
        urls={urls}
        index={opened}
        isPrivate={isPrivate}
        onClose={() => setOpened(null)}
      />
    </Stack>
  );
}
