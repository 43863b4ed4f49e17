import { haptics } from '../../services/haptics';
import { useTheme } from '../../theme';
import { plural } from '../../utils/text';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const STARS = [1, 2, 3, 4, 5];

function Star({ filled, size }) {
  return (
    <Icon
      name={filled ? 'star' : 'star-outline'}
      size={size}
      color={filled ? 'star' : 'control'}
    />
  );
}

export function Rating({ average, count }) {
  'use memo';
  const figure = count ? average.toFixed(1) : 'New';
  const spoken = count
    ? `Rated ${figure} out of 5, ${plural(count, 'review')}`
    : 'No reviews yet';
  return (
    <Stack row gap={1} accessible role="img" aria-label={spoken}>
      <Star filled={count > 0} size={14} />
      <Text variant="label">{figure}</Text>
      {count > 0 && (
        <Text variant="caption" color="quiet">
          ({count})
        </Text>
      )}
    </Stack>
  );
}

export function Stars({ value, size = 14 }) {
  return (
    <Stack
      row
      gap={0.5}
      accessible
      role="img"
      aria-label={`${value} out of 5 stars`}
    >
      {STARS.map((star) => (
        <Star key={star} filled={star <= Math.round(value)} size={size} />
      ))}
    </Stack>
  );
}

export function StarInput({ label, value, onChange, size = 32 }) {
  const { touch } = useTheme();
  const side = Math.max(touch, size + 12);
  function choose(star) {
    haptics.tap();
    onChange(star);
  }
  return (
    <Stack row gap={0} role="radiogroup" aria-label={label}>
      {STARS.map((star) => (
        <Tappable
          key={star}
          role="radio"
          label={plural(star, 'star')}
          aria-checked={star === value}
          onPress={() => choose(star)}
          style={{
            width: side,
            height: side,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Star filled={star <= value} size={size} />
        </Tappable>
      ))}
    </Stack>
  );
}
