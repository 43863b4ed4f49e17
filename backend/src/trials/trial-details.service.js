import { Dependencies, Injectable } from '@nestjs/common';
import { JournalService } from './journal.service';
import { TrialReader } from './trial-reader.service';
import { VerdictsService } from './verdicts.service';

/** A whole trial, notes included, so that one saved answer serves its journals offline. */
@Injectable()
@Dependencies(TrialReader, JournalService, VerdictsService)
export class TrialDetails {
  constructor(reader, journal, verdicts) {
    this.reader = reader;
    this.journal = journal;
    this.verdicts = verdicts;
  }

  async of(trialId, userId) {
    const trial = await this.reader.trial(trialId, userId);
    const [notes, verdicts] = await Promise.all([
      this.journal.notesOf(trial.candidates),
      this.verdicts.ownOn(userId, trial.candidates),
    ]);
    return {
      ...trial,
      candidates: trial.candidates.map((candidate, index) => ({
        ...candidate,
        notes: notes.filter(({ candidateId }) => candidateId === candidate.id),
        verdict: verdicts[index],
      })),
    };
  }
}
