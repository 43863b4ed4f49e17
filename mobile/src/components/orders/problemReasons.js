import { ProblemReason } from '../../generated/enums';

export const problemReasons = {
  [ProblemReason.NO_SHOW]: { label: 'Nobody came' },
  [ProblemReason.UNSAFE]: { label: 'The gear is unsafe' },
  [ProblemReason.WRONG_GEAR]: { label: 'It is the wrong gear' },
  [ProblemReason.OTHER]: { label: 'Something else' },
};
