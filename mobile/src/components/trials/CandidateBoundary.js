import { useTrial } from '../../api/trials';
import { QueryBoundary } from '../layout';
import { ErrorState } from '../ui';

const NOT_IN_TRIAL = {
  status: 404,
  message: 'This candidate is not part of the trial.',
};

/** Loads the trial and the candidate that a screen's params name. */
export function CandidateBoundary({ trialId, candidateId, children }) {
  return (
    <QueryBoundary query={useTrial(trialId)}>
      {(trial) => {
        const candidate = trial.candidates.find(({ id }) => id === candidateId);
        return candidate ? (
          children(trial, candidate)
        ) : (
          <ErrorState error={NOT_IN_TRIAL} />
        );
      }}
    </QueryBoundary>
  );
}
