import { Notice, Panel, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { useNow } from '../../../state/serverClock';
import { formatInstant } from '../../../utils/instants';

function Cancellation({ quote: { cancellable, cancelBy, timeZone } }) {
  const now = useNow();
  const deadline = `${formatInstant(cancelBy, timeZone)} store time`;
  if (cancellable && now <= new Date(cancelBy)) {
    return (
      <Notice tone="good" title={`Cancel free until ${deadline}`}>
        {`That is ${Limits.cancelHours} hours before the start. Until then you get everything back.`}
      </Notice>
    );
  }
  return (
    <Notice tone="waiting" title="You cannot cancel this rental">
      {`It starts within ${Limits.cancelHours} hours, so the deadline (${deadline}) has passed. You pay nothing unless the provider accepts.`}
    </Notice>
  );
}

export function Terms({ quote }) {
  const withConditions = quote.items.filter((item) => item.conditions);
  return (
    <>
      <Cancellation quote={quote} />
      {withConditions.length > 0 && (
        <Panel title="The provider’s conditions">
          {withConditions.map((item) => (
            <Stack key={item.itemId} gap={0}>
              {quote.items.length > 1 && (
                <Text variant="label">{item.title}</Text>
              )}
              <Text color="quiet">{item.conditions}</Text>
            </Stack>
          ))}
        </Panel>
      )}
    </>
  );
}
