import { useNavigation } from '@react-navigation/native';
import { OrderAction } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { Notice, Stack } from '../ui';
import { ActionButton } from './actions';
import { isProvider, isRequest } from './facts';

const TITLE = 'The gear is overdue with another family';

export function LateGearWarning({ order, onStart }) {
  const navigation = useNavigation();
  if (!order.gearOverdue) return null;
  if (isProvider(order)) {
    return (
      <Notice
        tone="bad"
        title={TITLE}
        action={{
          label: 'See who has it',
          onPress: () => navigation.navigate('Schedule'),
        }}
      >
        {`You can ${isRequest(order) ? 'accept' : 'hand it over'} once you have marked it as returned.`}
      </Notice>
    );
  }
  return (
    <Stack gap={2}>
      <Notice tone="bad" title={TITLE}>
        {`It may be back in time. From ${Limits.cancelHours} hours before your start you can leave this order with a full refund.`}
      </Notice>
      <ActionButton
        order={order}
        onStart={onStart}
        action={OrderAction.ASK_RELEASE}
      />
    </Stack>
  );
}
