import { contendersOf, RivalsTimeline } from '../../../components/orders';
import { Icon, Panel, Stack, Text } from '../../../components/ui';
import { useStyles } from '../RequestsScreen.styles';
import { RequestCard } from './RequestCard';

/** One request, or several that want the same gear on the same days. */
export function RequestGroup({ requests, onStart }) {
  const styles = useStyles();
  const contenders = contendersOf(requests);
  const isContest = contenders.length > 1;
  return (
    <Panel flush style={isContest && styles.contest}>
      {isContest && (
        <Stack style={styles.comparison}>
          <Stack row gap={2}>
            <Icon name="people" size={18} color="waiting" />
            <Text variant="strong" role="heading" style={styles.contestTitle}>
              {`${contenders.length} requests compete`}
            </Text>
          </Stack>
          <RivalsTimeline
            contenders={contenders}
            currency={requests[0].currency}
          />
        </Stack>
      )}
      {requests.map((order) => (
        <RequestCard key={order.id} order={order} onStart={onStart} />
      ))}
    </Panel>
  );
}
