import { format } from 'date-fns/format';
import { useWatch } from 'react-hook-form';
import {
  CheckboxField,
  ChoicePicker,
  FieldFrame,
  useField,
} from '../../../components/form';
import { Stack, Text } from '../../../components/ui';
import { Category } from '../../../generated/enums';
import { todayIn } from '../../../utils/days';
import { useStyles } from '../ListingEditorScreen.styles';

const LONGEST_SEAT_LIFE_YEARS = 12;

const MONTHS = Array.from(
  { length: 12 },
  (_, index) => new Date(2000, index),
).map((date) => ({
  value: format(date, 'MM'),
  label: format(date, 'MMMM'),
}));

const isWhole = (day) => /^\d{4}-\d\d-\d\d$/.test(day);

/** Seat labels give a month, so its first day is the safe reading. */
function ExpiryField({ timeZone }) {
  const styles = useStyles();
  const { value, onChange, error, anchorRef } = useField({
    name: 'expiresOn',
    rules: {
      validate: (day) =>
        isWhole(day) ? undefined : 'Choose the month and the year.',
    },
  });
  const [year = '', month = ''] = value?.split('-') ?? [];
  const thisYear = Number(todayIn(timeZone).slice(0, 4));
  const years = Array.from(
    { length: LONGEST_SEAT_LIFE_YEARS + 1 },
    (_, index) => String(thisYear + index),
  );

  return (
    <FieldFrame
      label="Expiry date"
      hint="It is on a label under the seat. Rentals end by the first of that month."
      error={error}
      anchorRef={anchorRef}
    >
      <Stack row wrap>
        <Stack style={styles.half}>
          <ChoicePicker
            label="Expiry month"
            placeholder="Month"
            options={MONTHS}
            value={month}
            invalid={Boolean(error)}
            onChange={(chosen) => onChange(`${year}-${chosen}-01`)}
          />
        </Stack>
        <Stack style={styles.half}>
          <ChoicePicker
            label="Expiry year"
            placeholder="Year"
            options={years.map((label) => ({ value: label, label }))}
            value={year}
            invalid={Boolean(error)}
            onChange={(chosen) => onChange(`${chosen}-${month}-01`)}
          />
        </Stack>
      </Stack>
    </FieldFrame>
  );
}

export function SafetyFields({ timeZone }) {
  const isCarSeat = useWatch({ name: 'category' }) === Category.CAR_SEAT;
  return (
    <>
      <Text variant="section">Safety</Text>
      {isCarSeat && (
        <>
          <ExpiryField timeZone={timeZone} />
          <CheckboxField
            name="noCrashConfirmed"
            label="This seat has never been in a crash"
            rules={{
              required:
                'A seat can be listed only if it has never been in a crash.',
            }}
          />
        </>
      )}
      <CheckboxField
        name="safetyConfirmed"
        label="It is complete, clean and not recalled"
        hint="Families see this as stated by you. Drop-side cribs, crib bumpers and inclined sleepers cannot be listed."
        rules={{ required: 'Confirm this to list the item.' }}
      />
    </>
  );
}
