import { Button } from '../../ui';
import { describeAction } from './actionTable';

/** Draws nothing unless the server offers the action on this order. */
export function ActionButton({ order, action, onStart, ...props }) {
  if (!order.actions.includes(action)) return null;
  const { label, variant } = describeAction(action, order);
  return (
    <Button
      needsNetwork
      label={label}
      variant={variant}
      onPress={() => onStart(action, order)}
      {...props}
    />
  );
}
