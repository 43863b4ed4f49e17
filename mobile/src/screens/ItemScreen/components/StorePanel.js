import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  IconButton,
  Panel,
  Rating,
  Stack,
  Tappable,
  Text,
} from '../../../components/ui';
import { useStyles } from '../ItemScreen.styles';

export function StorePanel({ store, dates }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openStore = () =>
    navigation.navigate('Store', {
      storeId: store.id,
      start: dates?.start,
      end: dates?.end,
    });
  return (
    <Panel>
      <Stack row>
        <Tappable
          accessibilityHint="Opens the store"
          onPress={openStore}
          style={styles.fill}
        >
          <Stack row>
            <Avatar name={store.name} />
            <Stack grow gap={0}>
              <Text variant="strong">
                {store.isOwn ? 'Your store' : store.name}
              </Text>
              <Rating average={store.ratingAvg} count={store.ratingCount} />
            </Stack>
          </Stack>
        </Tappable>
        {!store.isOwn && (
          <IconButton
            variant="outlined"
            icon="chatbubble-outline"
            color="accent"
            label="Chat"
            onPress={() =>
              navigation.navigate('Conversation', { storeId: store.id })
            }
          />
        )}
      </Stack>
    </Panel>
  );
}
