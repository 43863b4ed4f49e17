import { CostOption } from '../../generated/enums';

/** Each line has its own dashes too, for people who cannot tell the colours apart. */
export const COST_OPTIONS = {
  [CostOption.RENT]: {
    label: 'Go on renting',
    doing: 'Renting',
    color: 'accent',
  },
  [CostOption.KEEP]: {
    label: 'Keep this one',
    doing: 'Keeping it',
    color: 'good',
    dashes: '8 5',
  },
  [CostOption.BUY_NEW]: {
    label: 'Buy new',
    doing: 'Buying new',
    color: 'waiting',
    dashes: '1 5',
  },
};
