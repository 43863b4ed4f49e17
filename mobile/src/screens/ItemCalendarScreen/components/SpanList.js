import { useNavigation } from '@react-navigation/native';
import {
  spanDates,
  spanKey,
  spanKinds,
  spanTitle,
} from '../../../components/calendar/spans';
import { Button, Panel, Row, Section, Text } from '../../../components/ui';
import { SpanKind } from '../../../generated/enums';

export function SpanList({ spans, onUnblock }) {
  const navigation = useNavigation();
  const listed = spans.filter((span) => span.kind !== SpanKind.TURNAROUND);
  return (
    <Section title="Coming up">
      {listed.length === 0 ? (
        <Text color="quiet">
          Every day is free. Need it yourself? Tap the first and last day above
          to block them.
        </Text>
      ) : (
        <Panel flush>
          {listed.map((span) => (
            <Row
              key={spanKey(span)}
              icon={spanKinds[span.kind].icon}
              title={spanDates(span)}
              subtitle={spanTitle(span)}
              {...(span.orderId
                ? {
                    onPress: () =>
                      navigation.navigate('Order', { orderId: span.orderId }),
                  }
                : {
                    trailing: (
                      <Button
                        variant="quiet"
                        compact
                        needsNetwork
                        label="Unblock"
                        aria-label={`Unblock ${spanDates(span)}`}
                        onPress={() => onUnblock(span)}
                      />
                    ),
                  })}
            />
          ))}
        </Panel>
      )}
    </Section>
  );
}
