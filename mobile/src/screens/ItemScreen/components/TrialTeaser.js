import { Panel, Row } from '../../../components/ui';
import { formatMoneyShort } from '../../../utils/money';
import { plural } from '../../../utils/text';

/** Says near the top that the item can be kept, and leads to the full sum further down. */
export function TrialTeaser({ item: { trialOffer, currency }, onPress }) {
  const { days, rentCents, keepCents } = trialOffer;
  const money = (cents) => formatMoneyShort(cents, currency);
  return (
    <Panel flush>
      <Row
        icon="sparkles"
        title="Try it, then keep it"
        subtitle={`${plural(days, 'day')} for ${money(rentCents)}, yours for ${money(keepCents)} more`}
        onPress={onPress}
      />
    </Panel>
  );
}
