export { Amounts, RentLines } from './Amounts';
export { ItemThumbs } from './ItemThumbs';
export { OrderCard } from './OrderCard';
export { OrderStatusChip } from './OrderStatusChip';
export {
  describeDates,
  needsAnswer,
  isCalledOff,
  isProvider,
  isRequest,
  orderTitle,
  otherParty,
} from './facts';
export { describeNextStep } from './nextStep';
export { FamilyGlance } from './FamilyGlance';
export { problemReasons } from './problemReasons';
export { Quotation } from './Quotation';
export { contendersOf, groupRivals } from './rivalry';
export { RivalsTimeline } from './RivalsTimeline';
export { TrialNotice } from './TrialNotice';
export { describeChangeCost } from './changeCost';
export { TimeLeft } from './TimeLeft';
export { GearAndDates } from './GearAndDates';
