import { Button, Panel, Photo, Row } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatDay, todayIn } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../CheckoutScreen.styles';

export function RentalSummary({ quote, onChangeDates }) {
  const styles = useStyles();
  const year = quote.end.slice(0, 4);
  const otherYear = todayIn(quote.timeZone).startsWith(year) ? '' : ` ${year}`;
  const isLarge = useLargeText();
  const change = onChangeDates && (
    <Button
      variant="quiet"
      compact
      label="Change"
      aria-label="Change dates"
      onPress={onChangeDates}
    />
  );
  return (
    <Panel flush>
      {quote.items.map((item) => (
        <Row
          key={item.itemId}
          leading={<Photo url={item.photoUrl} thumb style={styles.thumb} />}
          title={item.title}
          subtitle={`${formatMoney(item.pricePerDayCents, quote.currency)} a day`}
        />
      ))}
      <Row
        title={`${formatDay(quote.start)} – ${formatDay(quote.end)}${otherYear}`}
        subtitle={`${plural(quote.days, 'day')}, from ${quote.handoverTime} store time`}
        trailing={!isLarge && change}
      />
      {isLarge && change}
    </Panel>
  );
}
