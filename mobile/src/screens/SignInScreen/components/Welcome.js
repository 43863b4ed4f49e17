import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CategoryIcon, Panel, Row, Stack, Text } from '../../../components/ui';
import { Category } from '../../../generated/enums';
import { useTheme } from '../../../theme';
import { useStyles } from '../SignInScreen.styles';

export function Welcome({ withPromises }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + useTheme().space(7);
  return (
    <View style={[styles.welcome, { paddingTop }]}>
      <Stack row style={styles.gear}>
        <View style={[styles.tile, styles.leftTile]}>
          <CategoryIcon category={Category.COT} size={34} color="accent" />
        </View>
        <View style={[styles.tile, styles.mainTile]}>
          <CategoryIcon category={Category.STROLLER} size={54} color="onFill" />
        </View>
        <View style={[styles.tile, styles.rightTile]}>
          <CategoryIcon
            category={Category.HIGH_CHAIR}
            size={34}
            color="accent"
          />
        </View>
      </Stack>
      <Text variant="title" align="center" style={styles.name}>
        Baby Gear
      </Text>
      <Text color="quiet" align="center" style={styles.pitch}>
        Rent it from parents nearby, for just the days you need it.
      </Text>
      {withPromises && (
        <Panel flush style={styles.promises}>
          <Row
            icon="airplane-outline"
            title="Travel light"
            subtitle="A cot and a stroller wait where you land."
          />
          <Row
            icon="git-compare-outline"
            title="Try before you buy"
            subtitle="Find out what fits your car and your child."
          />
          <Row
            icon="leaf-outline"
            title="Pass it on"
            subtitle="Outgrown gear earns money and stays in use."
          />
        </Panel>
      )}
    </View>
  );
}
