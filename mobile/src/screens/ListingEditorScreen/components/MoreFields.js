import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { RangesField } from '../../../components/calendar/RangesField';
import {
  ChipsField,
  MoneyField,
  StepperField,
  SwitchField,
  TextField,
} from '../../../components/form';
import { Button, Panel, Stack, Text } from '../../../components/ui';
import { conditionGrades, toOptions } from '../../../utils/labels';
import { formatMoneyShort } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../ListingEditorScreen.styles';
import { parseWeight } from '../listingValues';
import { Fold } from './Fold';
import { NameField } from './NameField';
import { SaleFields } from './SaleFields';

const summarise = (parts, otherwise) =>
  parts.filter(Boolean).join(' · ') || otherwise;

const checkWeight = (text) =>
  Number.isNaN(parseWeight(text)) ? 'Enter a number such as 15.' : undefined;

export function MoreFields({
  store: { currency, timeZone, deliveryRadiusKm },
  itemId,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const values = useWatch();
  const priced = (cents, words) =>
    cents > 0 && `${formatMoneyShort(cents, currency)} ${words}`;

  return (
    <>
      <Text variant="section">More, if you like</Text>
      <Panel flush>
        <Fold
          icon="trending-down-outline"
          title="Longer rentals"
          names={['pricePerWeekCents', 'pricePerMonthCents', 'minDays']}
          summary={summarise(
            [
              priced(values.pricePerWeekCents, 'a week'),
              priced(values.pricePerMonthCents, 'for 30 days'),
              values.minDays > 1 && `At least ${plural(values.minDays, 'day')}`,
            ],
            'Weekly and 30-day prices, minimum days',
          )}
        >
          <Stack row wrap align="flex-start">
            <MoneyField
              name="pricePerWeekCents"
              label="Price per week"
              currency={currency}
              style={styles.half}
            />
            <MoneyField
              name="pricePerMonthCents"
              label="Price for 30 days"
              currency={currency}
              style={styles.half}
            />
          </Stack>
          <StepperField
            name="minDays"
            label="Minimum days"
            format={(days) => plural(days, 'day')}
          />
        </Fold>

        <Fold
          icon="pricetag-outline"
          title="Try before buying"
          names={['salePriceCents', 'creditDays', 'newPriceCents']}
          summary={summarise(
            [
              values.forSale && priced(values.salePriceCents, 'to buy'),
              priced(values.newPriceCents, 'when new'),
            ],
            'Let a family keep it, for a price',
          )}
        >
          <SaleFields currency={currency} values={values} />
        </Fold>

        <Fold
          icon="car-outline"
          title="Delivery"
          names={['deliveryFeeCents']}
          summary={
            values.deliveryOffered
              ? priced(values.deliveryFeeCents, 'per order') || 'Free delivery'
              : 'Pickup only'
          }
        >
          <SwitchField
            name="deliveryOffered"
            label="I can deliver it"
            hint={`Within ${deliveryRadiusKm} km. Change that in your store settings.`}
          />
          {values.deliveryOffered && (
            <MoneyField
              name="deliveryFeeCents"
              label="Delivery fee"
              hint="Leave it empty to deliver for free."
              currency={currency}
            />
          )}
        </Fold>

        <Fold
          icon="ribbon-outline"
          title="Brand and details"
          names={['brand', 'model', 'conditionGrade', 'weightLimitKg']}
          summary={summarise(
            [
              `${values.brand} ${values.model}`.trim(),
              conditionGrades[values.conditionGrade]?.label,
            ],
            'Model, wear and weight limit',
          )}
        >
          <NameField name="brand" label="Brand" />
          <NameField name="model" label="Model" brand={values.brand.trim()} />
          <ChipsField
            name="conditionGrade"
            label="Condition"
            options={toOptions(conditionGrades)}
          />
          <TextField
            name="weightLimitKg"
            label="Weight limit in kg"
            inputMode="decimal"
            rules={{ minimum: undefined, validate: checkWeight }}
          />
        </Fold>

        <Fold
          icon="calendar-outline"
          title="Availability"
          names={['turnaroundDays', 'blockedDates']}
          summary={summarise(
            [
              values.blockedDates.length > 0 &&
                plural(values.blockedDates.length, 'blocked period'),
              values.turnaroundDays > 0 &&
                `${plural(values.turnaroundDays, 'day')} between rentals`,
            ],
            'Blocked dates and time to clean',
          )}
        >
          {itemId ? (
            <Button
              variant="secondary"
              icon="calendar-outline"
              label="Block dates on the calendar"
              onPress={() => navigation.navigate('ItemCalendar', { itemId })}
            />
          ) : (
            <RangesField
              name="blockedDates"
              label="Blocked dates"
              hint="Days when you need it yourself."
              addLabel="Block dates"
              timeZone={timeZone}
            />
          )}
          <StepperField
            name="turnaroundDays"
            label="Days between rentals"
            hint="Kept free for washing and checking."
            format={(days) => (days === 0 ? 'None' : plural(days, 'day'))}
          />
        </Fold>

        <Fold
          icon="document-text-outline"
          title="Your conditions"
          names={['conditions']}
          summary={values.conditions.trim() || 'What you ask of a family'}
        >
          <TextField
            name="conditions"
            label="Conditions"
            hint="Families read these before they pay."
            placeholder="Please bring it back wiped down."
            multiline
          />
        </Fold>
      </Panel>
    </>
  );
}
