import { Button, Panel, Photo, Row } from '../../../components/ui';
import { formatDay, todayIn } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../CheckoutScreen.styles';

export function RentalSummary({ quote, onChangeDates }) {
  const styles = useStyles();
  const year = quote.end.slice(0, 4);
  const otherYear = todayIn(quote.timeZone).startsWith(year) ? '' : ` ${year}`;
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
        trailing={
          onChangeDates && (
            <Button
              variant="quiet"
              compact
              label="Change"
              aria-label="Change dates"
              onPress={onChangeDates}
            />
          )
        }
      />
    </Panel>
  );
}
