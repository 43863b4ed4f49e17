import { create } from 'zustand';

export const useConfirmation = create(() => ({ question: null }));

/** Asks in the confirmation sheet: `{title, message, confirmLabel, cancelLabel, danger}`. */
export function confirm(question) {
  useConfirmation.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed) {
      useConfirmation.setState({ question: null });
      resolve(agreed);
    }
    useConfirmation.setState({ question: { ...question, answer } });
  });
}
