import { useSalePreview } from '../../../api/items';
import {
  MoneyField,
  StepperField,
  SwitchField,
} from '../../../components/form';
import { Stack, Text, ValueLine } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../ListingEditorScreen.styles';

const TYPING_PAUSE_MS = 300;

const useAmount = (cents) => useDebounced(cents || undefined, TYPING_PAUSE_MS);

function SalePreview({ currency, values }) {
  const styles = useStyles();
  const query = useSalePreview({
    pricePerDayCents: useAmount(values.pricePerDayCents),
    pricePerWeekCents: useAmount(values.pricePerWeekCents),
    pricePerMonthCents: useAmount(values.pricePerMonthCents),
    salePriceCents: useAmount(values.salePriceCents),
    minDays: values.minDays,
    creditDays: values.creditDays,
  });
  const money = (cents) => formatMoney(cents, currency);
  const sale = query.isEnabled && !query.isPaused && query.data;

  return (
    <Stack gap={2} style={styles.preview} aria-live="polite">
      <Text variant="label">What a sale would bring</Text>
      {sale ? (
        <>
          <ValueLine
            label={`Rent for ${plural(sale.days, 'day')}`}
            value={money(sale.rentCents)}
          />
          <ValueLine
            label="To keep it"
            hint={`${money(sale.salePriceCents)} less ${money(sale.creditCents)} of rent`}
            value={money(sale.keepCents)}
          />
          <ValueLine
            strong
            label="You receive"
            value={money(sale.earningsCents)}
          />
        </>
      ) : (
        <Text variant="caption" color="quiet">
          {query.isError || query.isPaused
            ? 'The sum cannot be worked out just now.'
            : 'Enter a price per day and a sale price to see the sum.'}
        </Text>
      )}
    </Stack>
  );
}

export function SaleFields({ currency, values }) {
  return (
    <>
      <SwitchField
        name="forSale"
        label="Offer it for sale"
        hint="A family that rents it can decide to keep it."
      />
      {values.forSale && (
        <>
          <MoneyField
            name="salePriceCents"
            label="Sale price"
            currency={currency}
            rules={{ required: true }}
          />
          <StepperField
            name="creditDays"
            label="Rent that counts toward it"
            hint="Never more than half the sale price."
            format={(days) =>
              days === 0 ? 'None' : `First ${plural(days, 'day')}`
            }
          />
          <SalePreview currency={currency} values={values} />
        </>
      )}
      <MoneyField
        name="newPriceCents"
        label="Price when new"
        hint="Optional. Shows families what they save."
        currency={currency}
      />
    </>
  );
}
