export { Amounts, RentLines } from './Amounts';
export { ItemThumbs } from './ItemThumbs';
export { OrderCard } from './OrderCard';
export { OrderStatusChip } from './OrderStatusChip';
export { isCalledOff, isProvider, orderTitle, otherParty } from './facts';
export { describeNextStep } from './nextStep';
