import { View } from 'react-native';
import {
  Button,
  CategoryIcon,
  Icon,
  Panel,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { Category } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { openTab } from '../../../navigation/navigationRef';
import { useSearch } from '../../../state/search';
import { useStyles } from '../TrialsScreen.styles';

function findGear() {
  useSearch.getState().setFilters({ keepable: true });
  openTab('Home');
}

function LineUp() {
  const styles = useStyles();
  const contender = (
    <View style={styles.contender}>
      <CategoryIcon category={Category.STROLLER} size={34} color="accent" />
    </View>
  );
  return (
    <Stack row justify="center" aria-hidden style={styles.lineUp}>
      {contender}
      <View style={[styles.contender, styles.winner]}>
        <CategoryIcon category={Category.STROLLER} size={50} color="onFill" />
        <View style={styles.heart}>
          <Icon name="heart" size={14} color="onFill" />
        </View>
      </View>
      {contender}
    </Stack>
  );
}

export function HowTrialsWork({ onStart }) {
  return (
    <Stack gap={4}>
      <LineUp />
      <Stack gap={1}>
        <Text variant="section" align="center">
          Try it before you buy it
        </Text>
        <Text color="quiet" align="center">
          A week with your own child tells you more than any review.
        </Text>
      </Stack>
      <Panel flush>
        <Row
          icon="albums-outline"
          title={`Rent up to ${Limits.trialCandidates} models`}
          subtitle="From any families nearby"
        />
        <Row
          icon="create-outline"
          title="Score what matters to you"
          subtitle="Then compare them side by side"
        />
        <Row
          icon="heart-outline"
          title="Keep the winner"
          subtitle="Rent counts toward its price"
        />
      </Panel>
      <Stack gap={1}>
        <Button label="Find gear to try" icon="search" onPress={findGear} />
        <Button
          variant="quiet"
          compact
          label="Start with a checklist"
          onPress={onStart}
        />
      </Stack>
    </Stack>
  );
}
