import { Notice, Panel, Stack, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { useNow } from '../../../state/serverClock';
import { formatInstant } from '../../../utils/instants';

export function useIsCancellable({ cancellable, cancelBy }) {
  const now = useNow();
  return cancellable && now <= new Date(cancelBy);
}

/** Each distinct text once, with the titles of the items that it applies to. */
function conditionsOf(items) {
  const texts = new Set(items.map((item) => item.conditions).filter(Boolean));
  return [...texts].map((text) => ({
    text,
    titles: items
      .filter((item) => item.conditions === text)
      .map((item) => item.title),
  }));
}

function Cancellation({ quote }) {
  const { cancelBy, timeZone } = quote;
  const deadline = `${formatInstant(cancelBy, timeZone)} store time`;
  if (useIsCancellable(quote)) {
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
  const conditions = conditionsOf(quote.items);
  return (
    <>
      <Cancellation quote={quote} />
      {conditions.length > 0 && (
        <Panel title="The provider’s conditions">
          {conditions.map(({ text, titles }) => (
            <Stack key={text} gap={0}>
              {titles.length < quote.items.length && (
                <Text variant="label">{titles.join(', ')}</Text>
              )}
              <Text color="quiet">{text}</Text>
            </Stack>
          ))}
        </Panel>
      )}
    </>
  );
}
