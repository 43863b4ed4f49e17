import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  spanDates,
  spanKey,
  spanTitle,
} from '../../../components/calendar/spans';
import {
  Icon,
  Panel,
  Photo,
  StatusChip,
  Tappable,
  Text,
} from '../../../components/ui';
import { ItemStatus, SpanKind } from '../../../generated/enums';
import {
  countDays,
  eachDay,
  formatDay,
  formatRange,
} from '../../../utils/days';
import { itemStatuses } from '../../../utils/labels';
import { useStyles } from '../ScheduleScreen.styles';

const WEEK = 7;
const isWeekend = (day) => formatDay(day).startsWith('S');

function Track({ spans, period }) {
  const styles = useStyles();
  const days = eachDay(period.start, period.end);
  const share = (count) => `${(100 * count) / days.length}%`;
  const place = ({ start, end }) => {
    const first = start < period.start ? period.start : start;
    return {
      left: share(days.indexOf(first)),
      width: share(countDays(first, end > period.end ? period.end : end)),
    };
  };
  // A turnaround goes underneath whatever shares its days.
  const layered = [...spans].sort(
    (a, b) =>
      (b.kind === SpanKind.TURNAROUND) - (a.kind === SpanKind.TURNAROUND),
  );

  return (
    <View aria-hidden>
      <View style={styles.track}>
        <View style={styles.cells}>
          {days.map((day) => (
            <View
              key={day}
              style={[styles.cell, isWeekend(day) && styles.weekend]}
            />
          ))}
        </View>
        {layered.map((span) => (
          <View
            key={spanKey(span)}
            style={[styles.bar, styles[span.kind], place(span)]}
          />
        ))}
      </View>
      <View style={styles.weeks}>
        {days
          .filter((_, index) => index % WEEK === 0)
          .map((day) => (
            <Text
              key={day}
              variant="caption"
              color="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {formatRange(day, day)}
            </Text>
          ))}
      </View>
    </View>
  );
}

export function ItemWeeks({ item, period }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openCalendar = () =>
    navigation.navigate('ItemCalendar', { itemId: item.id });

  return (
    <Panel style={styles.card}>
      <Tappable
        accessibilityHint="Opens its calendar"
        onPress={openCalendar}
        style={styles.item}
      >
        <Photo url={item.photoUrl} thumb style={styles.thumb} />
        <Text variant="strong" numberOfLines={2} style={styles.fill}>
          {item.title}
        </Text>
        <View>
          {item.status !== ItemStatus.ACTIVE && (
            <StatusChip {...itemStatuses[item.status]} />
          )}
        </View>
        <Icon name="calendar-outline" color="accent" />
      </Tappable>
      <Track spans={item.spans} period={period} />
      <View>
        {item.spans
          .filter((span) => span.kind !== SpanKind.TURNAROUND)
          .map((span) => (
            <Tappable
              key={spanKey(span)}
              label={`${spanTitle(span)}, ${spanDates(span)}`}
              onPress={
                span.orderId
                  ? () =>
                      navigation.navigate('Order', { orderId: span.orderId })
                  : openCalendar
              }
              style={styles.span}
            >
              <View style={[styles.swatch, styles[span.kind]]} />
              <View style={styles.fill}>
                <Text variant="label" numberOfLines={2}>
                  {spanTitle(span)}
                </Text>
                <Text variant="caption" color="quiet">
                  {spanDates(span)}
                </Text>
              </View>
              <Icon name="chevron-forward" size={16} color="quiet" />
            </Tappable>
          ))}
      </View>
    </Panel>
  );
}
