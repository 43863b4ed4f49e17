import { View } from 'react-native';
import { Quotation } from '../../../components/orders';
import { Panel, Stack, Text } from '../../../components/ui';
import { formatInstant } from '../../../utils/instants';
import { useStyles } from '../OrderScreen.styles';

export function Timeline({ order }) {
  const styles = useStyles();
  const events = [...order.timeline].reverse();
  return (
    <Panel title="Timeline">
      <View role="list">
        {events.map((event, index) => {
          const isOldest = index === events.length - 1;
          return (
            <Stack key={event.seq} role="listitem" row align="stretch">
              <View style={styles.rail}>
                <View style={[styles.dot, index === 0 && styles.latestDot]} />
                {!isOldest && <View style={styles.line} />}
              </View>
              <Stack grow gap={1} style={!isOldest && styles.spacedEvent}>
                <Text>{event.text}</Text>
                <Quotation text={event.note} photos={event.photos} />
                <Text variant="caption" color="quiet">
                  {formatInstant(event.at, order.timeZone)}
                </Text>
              </Stack>
            </Stack>
          );
        })}
      </View>
      <Text
        variant="caption"
        color="quiet"
      >{`All times are local to ${order.store.city}.`}</Text>
    </Panel>
  );
}
