import { Screen } from '../../../components/layout';
import {
  isProvider,
  isRequest,
  orderTitle,
  otherParty,
  TrialNotice,
} from '../../../components/orders';
import {
  arrangeActions,
  useActionFlow,
} from '../../../components/orders/actions';
import { LateGearWarning } from '../../../components/orders/LateGearWarning';
import { OrderTrialPanel } from '../../../components/trials/OrderTrialPanel';
import { ActionBar } from './ActionBar';
import { CancelTerms } from './CancelTerms';
import { ChangePanel } from './ChangePanel';
import { ClaimPanel } from './ClaimPanel';
import { FamilyPanel } from './FamilyPanel';
import { GearPanel } from './GearPanel';
import { Headline } from './Headline';
import { MeetingPanel } from './MeetingPanel';
import { MoneyPanel } from './MoneyPanel';
import { MoreActions } from './MoreActions';
import { ProblemPanel } from './ProblemPanel';
import { ReviewPanel } from './ReviewPanel';
import { SimilarGear } from './SimilarGear';
import { Timeline } from './Timeline';

export function OrderStory({ order, onRefresh }) {
  const { start, sheet } = useActionFlow([order]);
  const { more, ...bar } = arrangeActions(order);
  const acting = { order, onStart: start };
  const trial =
    isProvider(order) && isRequest(order) ? (
      <TrialNotice order={order} />
    ) : (
      <OrderTrialPanel order={order} />
    );

  return (
    <Screen
      title={orderTitle(order)}
      subtitle={otherParty(order)}
      actions={<MoreActions {...acting} actions={more} />}
      footer={<ActionBar {...acting} {...bar} />}
      onRefresh={onRefresh}
    >
      <Headline order={order} />
      <LateGearWarning {...acting} />
      {order.change && <ChangePanel {...acting} />}
      {order.claim && <ClaimPanel {...acting} />}
      {order.problem && <ProblemPanel {...acting} />}
      <SimilarGear order={order} />
      {order.trial && trial}
      {isProvider(order) && <FamilyPanel order={order} />}
      <GearPanel {...acting} />
      <MeetingPanel order={order} />
      {!order.trial && trial}
      <MoneyPanel order={order} />
      {order.review && <ReviewPanel order={order} />}
      <Timeline order={order} />
      <CancelTerms {...acting} />
      {sheet}
    </Screen>
  );
}
