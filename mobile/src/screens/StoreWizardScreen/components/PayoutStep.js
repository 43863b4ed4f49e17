import { Notice, Panel, Row } from '../../../components/ui';
import { PayoutStatus } from '../../../generated/enums';

export function PayoutStep({ store }) {
  return (
    <>
      <Panel flush>
        <Row
          icon="wallet-outline"
          title="You keep what you charge"
          subtitle={`Rent, delivery and sales reach you in full, in ${store.currency}. The family pays the service fee.`}
        />
        <Row
          icon="time-outline"
          title="Paid after each rental"
          subtitle="The payout follows once the gear is back and checked."
        />
        <Row
          icon="lock-closed-outline"
          title="We never see your bank details"
          subtitle="You enter them on the payment provider’s own page."
        />
      </Panel>
      {store.payoutStatus === PayoutStatus.PENDING && (
        <Notice tone="waiting" title="Waiting for the payment provider">
          Your store opens as soon as you finish on its page. If you closed it,
          open it again below.
        </Notice>
      )}
    </>
  );
}
