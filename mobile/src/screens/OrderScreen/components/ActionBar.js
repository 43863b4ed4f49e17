import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../../components/orders/actions';
import { Button, IconButton, Stack } from '../../../components/ui';

const CHAT = { icon: 'chatbubble-outline', label: 'Chat' };

export function ActionBar({ main, beside, below, ...acting }) {
  const navigation = useNavigation();
  const openChat = () =>
    navigation.navigate('Conversation', { orderId: acting.order.id });
  if (!main) return <Button {...CHAT} onPress={openChat} />;
  return (
    <Stack gap={1}>
      <Stack row gap={2}>
        <IconButton {...CHAT} variant="outlined" onPress={openChat} />
        <ActionButton {...acting} grow action={beside} />
        <ActionButton key={main} {...acting} grow action={main} />
      </Stack>
      <ActionButton {...acting} compact variant="quiet" action={below} />
    </Stack>
  );
}
