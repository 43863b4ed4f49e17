import { useWatch } from 'react-hook-form';
import {
  ChipsField,
  MoneyField,
  PhotosField,
  TextField,
} from '../../../components/form';
import { Stack, Text } from '../../../components/ui';
import { ageBands, tags, toOptions } from '../../../utils/labels';
import { useStyles } from '../ListingEditorScreen.styles';
import { CategoryGrid } from './CategoryGrid';

const AGE_OPTIONS = toOptions(ageBands);

export function BasicFields({ currency }) {
  const styles = useStyles();
  const [ageBand, oldestAgeBand] = useWatch({
    name: ['ageBand', 'oldestAgeBand'],
  });
  const youngest = AGE_OPTIONS.findIndex(({ value }) => value === ageBand);
  // A choice that no longer fits stays on show, so that it can be taken back.
  const olderOptions = AGE_OPTIONS.filter(
    ({ value }, index) => index > youngest || value === oldestAgeBand,
  );

  return (
    <>
      <PhotosField
        name="photos"
        label="Photos"
        hint="Daylight and a plain wall work best. The first one is the cover."
        rules={{ required: 'Add at least one photo.' }}
      />
      <TextField
        name="title"
        label="Title"
        placeholder="Lightweight travel cot"
      />
      <CategoryGrid />
      <TextField
        name="description"
        label="Description"
        placeholder="What comes with it, and what did you like about it?"
        multiline
      />

      <Text variant="section">Who it is for</Text>
      <ChipsField name="ageBand" label="Age" options={AGE_OPTIONS} />
      {Boolean(ageBand) && olderOptions.length > 0 && (
        <ChipsField
          name="oldestAgeBand"
          label="Still fits at (optional)"
          options={olderOptions}
        />
      )}
      <ChipsField
        name="tags"
        label="Good for"
        options={toOptions(tags)}
        multiple
      />

      <Text variant="section">Price</Text>
      <Stack row wrap align="flex-start">
        <MoneyField
          name="pricePerDayCents"
          label="Price per day"
          hint="You receive it in full."
          currency={currency}
          style={styles.half}
        />
        <MoneyField
          name="depositCents"
          label="Deposit"
          hint="Optional. Held, not charged."
          currency={currency}
          style={styles.half}
        />
      </Stack>
    </>
  );
}
