import { View } from 'react-native';
import { useUpdateMe } from '../../../api/me';
import {
  Panel,
  Segmented,
  Stack,
  Text,
  toast,
  Toggle,
} from '../../../components/ui';
import { useOnline } from '../../../state/network';
import {
  setThemeChoice,
  ThemeChoice,
  useThemeChoice,
} from '../../../state/themeChoice';
import { useStyles } from '../ProfileScreen.styles';

const THEMES = [
  { value: ThemeChoice.DARK, label: 'Dark' },
  { value: ThemeChoice.LIGHT, label: 'Light' },
  { value: ThemeChoice.SYSTEM, label: 'System' },
];

export function SettingsPanel({ me }) {
  const styles = useStyles();
  const theme = useThemeChoice((state) => state.choice);
  const online = useOnline();
  const update = useUpdateMe();
  return (
    <Panel flush>
      <View style={styles.inset}>
        <Toggle
          label="Notification banners"
          hint="For answers, messages and reminders."
          disabled={!online}
          value={
            update.isPending ? update.variables.pushEnabled : me.pushEnabled
          }
          onChange={(pushEnabled) =>
            update.mutate(
              { pushEnabled },
              { onError: (error) => toast.error(error) },
            )
          }
        />
      </View>
      <Stack gap={2} style={styles.inset}>
        <Text variant="strong">Theme</Text>
        <Segmented
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={setThemeChoice}
        />
      </Stack>
    </Panel>
  );
}
