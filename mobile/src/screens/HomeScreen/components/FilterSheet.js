import { useCityAt } from '../../../api/places';
import {
  ChipsField,
  Form,
  MoneyField,
  SwitchField,
  useAppForm,
} from '../../../components/form';
import { QueryBoundary } from '../../../components/layout';
import { Button, Sheet, Skeleton, Stack } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { noFilters, useSearch } from '../../../state/search';
import { ageBands, tags, toOptions } from '../../../utils/labels';

const RADII_KM = [Limits.minRadiusKm, 2, 5, 10, 25, Limits.maxRadiusKm];
const HALF = { flex: 1 };

const sheetFields = ({
  age,
  tags: chosenTags,
  minPrice,
  maxPrice,
  delivery,
  keepable,
}) => ({ age, tags: chosenTags, minPrice, maxPrice, delivery, keepable });

const notBelowLowest = (highest, { minPrice }) =>
  highest !== null && highest < minPrice
    ? 'This is below the lowest price.'
    : undefined;

function PriceRange({ currency }) {
  const rules = { maximum: Limits.amountCents };
  return (
    <Stack row align="flex-start">
      <MoneyField
        name="minPrice"
        label="Lowest price a day"
        placeholder="Any"
        currency={currency}
        rules={rules}
        style={HALF}
      />
      <MoneyField
        name="maxPrice"
        label="Highest price a day"
        placeholder="Any"
        currency={currency}
        rules={{ ...rules, validate: notBelowLowest }}
        style={HALF}
      />
    </Stack>
  );
}

export function FilterSheet({ place, onClose }) {
  const { filters, mapArea, radiusKm, setFilters, setRadius } = useSearch();
  const city = useCityAt(place);
  const shownRadiusKm = mapArea?.radiusKm ?? radiusKm;
  const form = useAppForm({
    defaultValues: { ...sheetFields(filters), radiusKm: shownRadiusKm },
  });
  const radii = [...new Set([...RADII_KM, shownRadiusKm])].sort(
    (a, b) => a - b,
  );

  const apply = form.submit((values) => {
    setFilters(sheetFields(values));
    if (values.radiusKm !== shownRadiusKm) setRadius(values.radiusKm);
    onClose();
  });

  const footer = (
    <Stack row>
      <Button
        grow
        variant="secondary"
        label="Reset"
        onPress={() =>
          form.reset({
            ...sheetFields(noFilters),
            radiusKm: Limits.defaultRadiusKm,
          })
        }
      />
      <Button grow label="Show gear" onPress={apply} />
    </Stack>
  );
  return (
    <Sheet visible title="Filters" footer={footer} onClose={onClose}>
      <Form form={form}>
        <ChipsField
          name="age"
          label="Child’s age"
          options={toOptions(ageBands)}
        />
        <ChipsField
          name="tags"
          label="Interests"
          options={toOptions(tags)}
          multiple
        />
        <ChipsField
          name="radiusKm"
          label="Search radius"
          rules={{ required: true }}
          options={radii.map((km) => ({ value: km, label: `${km} km` }))}
        />
        <QueryBoundary query={city} skeleton={<Skeleton height={84} />}>
          {({ currency }) => <PriceRange currency={currency} />}
        </QueryBoundary>
        <SwitchField
          name="delivery"
          label="Delivery"
          hint="The store brings it to this area."
        />
        <SwitchField
          name="keepable"
          label="Try before you buy"
          hint="Gear that you can keep. The rent counts toward its price."
        />
      </Form>
    </Sheet>
  );
}
