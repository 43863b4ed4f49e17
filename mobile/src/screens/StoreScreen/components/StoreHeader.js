import { Fragment } from 'react';
import { View } from 'react-native';
import { Avatar, Panel, Rating, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatDuration, formatMonth } from '../../../utils/instants';
import { plural } from '../../../utils/text';
import { useStyles } from '../StoreScreen.styles';

/** Answer figures appear only once the store has had enough requests for them to mean something. */
function figuresOf({ answers, handoverTime, noticeDays }) {
  const handover = { value: handoverTime, label: 'Earliest pickup' };
  if (!answers) {
    return [
      handover,
      {
        value: noticeDays === 0 ? 'Same day' : plural(noticeDays, 'day'),
        label: 'Notice',
      },
    ];
  }
  return [
    { value: `${answers.ratePercent}%`, label: 'Answer rate' },
    answers.typicalMinutes !== null && {
      value: formatDuration(answers.typicalMinutes),
      label: 'Answer time',
    },
    handover,
  ].filter(Boolean);
}

export function StoreHeader({ store }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { name, owner, city, bio, createdAt, ratingAvg, ratingCount } = store;
  return (
    <>
      <Stack row={!isLarge} gap={4}>
        <Avatar url={owner.photoUrl} name={name} size={72} />
        <Stack grow={!isLarge} gap={1}>
          <Text variant="detail">{name}</Text>
          <Stack row wrap gap={1.5}>
            <Rating average={ratingAvg} count={ratingCount} />
            <Text color="quiet">· {city}</Text>
          </Stack>
        </Stack>
      </Stack>
      <Stack gap={1}>
        {Boolean(bio) && <Text>{bio}</Text>}
        <Text variant="caption" color="quiet">
          Run by {owner.displayName} since {formatMonth(createdAt)}
        </Text>
      </Stack>
      <Panel style={styles.figures}>
        <Stack row={!isLarge} gap={isLarge ? 3 : 1} align="stretch">
          {figuresOf(store).map(({ value, label }, index) => (
            <Fragment key={label}>
              {index > 0 && !isLarge && <View style={styles.figureDivider} />}
              <Stack grow={!isLarge} gap={0} accessible>
                <Text variant="header" plain align="center">
                  {value}
                </Text>
                <Text variant="caption" color="quiet" align="center">
                  {label}
                </Text>
              </Stack>
            </Fragment>
          ))}
        </Stack>
      </Panel>
    </>
  );
}
