import { useState } from 'react';
import { useTrial } from '../../api/trials';
import { Screen } from '../../components/layout';
import { CandidateBoundary } from '../../components/trials/CandidateBoundary';
import { GearLine } from '../../components/trials/GearLine';
import {
  Button,
  Panel,
  ProgressBar,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { CandidateAction } from '../../generated/enums';
import { NoteCard } from './components/NoteCard';
import { NoteSheet } from './components/NoteSheet';
import { ScoreRow } from './components/ScoreRow';
import { SyncStatus } from './components/SyncStatus';
import { useJournal } from './useJournal';

function Journal({ trial, candidate, onEditChecklist }) {
  const { scores, notes, unsent, setScore } = useJournal(trial.id, candidate);
  const scored = trial.criteria.filter(({ id }) => scores[id]?.score).length;
  return (
    <>
      <GearLine
        item={candidate}
        caption={`${scored} of ${trial.criteria.length} scored`}
        trailing={<SyncStatus unsent={unsent} />}
      />
      <ProgressBar
        value={scored / trial.criteria.length}
        label="Checks scored"
      />
      <Panel flush>
        {trial.criteria.map((criterion) => (
          <ScoreRow
            key={criterion.id}
            criterion={criterion}
            entry={scores[criterion.id]}
            onChange={(score) => setScore(criterion.id, score)}
          />
        ))}
      </Panel>
      <Button
        variant="quiet"
        compact
        icon="list"
        label="Edit the checklist"
        onPress={onEditChecklist}
      />
      <Section title="Notes">
        {notes.length === 0 && (
          <Text color="quiet">
            How did the first nap go? Did it fit the boot? A line or a photo now
            will help when you decide.
          </Text>
        )}
        {notes.map((note) => (
          <NoteCard key={note.id} trialId={trial.id} note={note} />
        ))}
      </Section>
    </>
  );
}

export default function JournalScreen({ route, navigation }) {
  const { trialId, candidateId } = route.params;
  const [isWriting, setWriting] = useState(false);
  const candidates =
    useTrial(trialId).data?.candidates.filter(({ actions }) =>
      actions.includes(CandidateAction.JOURNAL),
    ) ?? [];
  const position = candidates.findIndex(({ id }) => id === candidateId);
  const other =
    candidates.length > 1 && candidates[(position + 1) % candidates.length];

  const footer = position >= 0 && (
    <Stack row wrap>
      {other && (
        <Button
          grow
          variant="secondary"
          label="Next one"
          aria-label={`Next one: ${other.title}`}
          onPress={() => navigation.setParams({ candidateId: other.id })}
        />
      )}
      <Button grow label="Add a note" onPress={() => setWriting(true)} />
    </Stack>
  );
  return (
    <Screen
      key={candidateId}
      title="Journal"
      subtitle="Private, and works with no signal"
      footer={footer}
    >
      <CandidateBoundary trialId={trialId} candidateId={candidateId}>
        {(trial, candidate) => (
          <Journal
            trial={trial}
            candidate={candidate}
            onEditChecklist={() =>
              navigation.navigate('TrialChecklist', { trialId })
            }
          />
        )}
      </CandidateBoundary>
      {isWriting && (
        <NoteSheet
          trialId={trialId}
          candidateId={candidateId}
          onClose={() => setWriting(false)}
        />
      )}
    </Screen>
  );
}
