import { useState } from 'react';
import { useRentOrBuy } from '../../api/trials';
import { QueryBoundary, Screen } from '../../components/layout';
import { CandidateBoundary } from '../../components/trials/CandidateBoundary';
import { GearLine } from '../../components/trials/GearLine';
import {
  Button,
  Chip,
  SkeletonList,
  Stack,
  Stepper,
  Text,
} from '../../components/ui';
import { Limits } from '../../generated/limits';
import { readDraft, saveDraft } from '../../state/drafts';
import { plural } from '../../utils/text';
import { Costs } from './components/Costs';

const USUAL_MONTHS = [1, 12, 24];
const FIRST_MONTHS = 6;

export default function RentOrBuyScreen({ route, navigation }) {
  const { trialId, candidateId } = route.params;
  const draftKey = `trial:${trialId}:months`;
  const [months, setMonths] = useState(
    () => readDraft(draftKey) ?? FIRST_MONTHS,
  );
  const costs = useRentOrBuy(trialId, candidateId, months);

  function choose(count) {
    setMonths(count);
    saveDraft(draftKey, count);
  }

  return (
    <Screen
      title="Rent or buy"
      footer={
        <Button
          label="Decide"
          onPress={() => navigation.popTo('Decide', { trialId, candidateId })}
        />
      }
    >
      <CandidateBoundary trialId={trialId} candidateId={candidateId}>
        {(_, candidate) => (
          <>
            <GearLine item={candidate} size={44} />
            <Stack gap={2}>
              <Text variant="label">How much longer will you need one?</Text>
              <Stepper
                label="months needed"
                value={months}
                min={1}
                max={Limits.monthsNeeded}
                format={(count) => plural(count, 'month')}
                onChange={choose}
              />
              <Stack row wrap gap={2}>
                {USUAL_MONTHS.map((count) => (
                  <Chip
                    key={count}
                    label={
                      count < 12
                        ? plural(count, 'month')
                        : plural(count / 12, 'year')
                    }
                    selected={count === months}
                    onPress={() => choose(count)}
                  />
                ))}
              </Stack>
            </Stack>
            <QueryBoundary
              query={costs}
              skeleton={<SkeletonList count={2} height={180} />}
            >
              {(loaded) => <Costs costs={loaded} />}
            </QueryBoundary>
          </>
        )}
      </CandidateBoundary>
    </Screen>
  );
}
