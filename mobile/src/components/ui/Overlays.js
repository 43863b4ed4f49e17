import { createContext, useContext, useEffect, useId } from 'react';
import { create } from 'zustand';
import { useConfirmation } from '../../state/confirmation';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { ToastView } from './ToastView';

/** One more overlay that the app supplies, because it is itself built from this kit. */
export const ExtraOverlayContext = createContext(null);

const useWindows = create(() => ({ ids: [] }));

function ConfirmationSheet({
  title,
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Not now',
  danger,
  answer,
}) {
  return (
    <SheetFrame
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {Boolean(message) && <Text color="quiet">{message}</Text>}
    </SheetFrame>
  );
}

/**
 * Toasts and the confirmation sheet. The app and every open sheet mount one, and only the
 * newest draws: a modal covers what lies under it, and iOS presents only from the top one.
 */
export function Overlays() {
  const id = useId();
  const extra = useContext(ExtraOverlayContext);
  const isOnTop = useWindows(({ ids }) => ids[ids.length - 1] === id);
  const question = useConfirmation((state) => state.question);

  useEffect(() => {
    useWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useWindows.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);

  if (!isOnTop) return null;
  return (
    <>
      {question && <ConfirmationSheet {...question} />}
      {extra}
      <ToastView />
    </>
  );
}
