import {
  contendersOf,
  FamilyGlance,
  Quotation,
  RivalsTimeline,
} from '../../../components/orders';
import { Divider, Panel, Text } from '../../../components/ui';
import { plural } from '../../../utils/text';

export function FamilyPanel({ order }) {
  return (
    <Panel>
      <FamilyGlance customer={order.customer} />
      <Quotation text={order.note} />
      {order.rivals?.length > 0 && (
        <>
          <Divider />
          <Text variant="strong">{`Accepting rejects ${plural(order.rivals.length, 'other request')}`}</Text>
          <RivalsTimeline
            contenders={contendersOf([order])}
            currency={order.currency}
            chosenId={order.id}
          />
        </>
      )}
    </Panel>
  );
}
