import { create } from 'zustand';
import { haptics } from '../services/haptics';

/** The one message on screen: `{tone, icon, title, message, action, onPress}`. */
export const useToast = create(() => ({ current: null }));

export const showToast = (current) => useToast.setState({ current });
export const hideToast = () => useToast.setState({ current: null });

export const toast = {
  info: (message) => showToast({ tone: 'info', message }),
  success(message) {
    haptics.success();
    showToast({ tone: 'good', message });
  },
  error(problem, { retry } = {}) {
    haptics.failure();
    showToast({
      tone: 'bad',
      message: problem.message ?? problem,
      action: retry && { label: 'Retry', onPress: retry },
    });
  },
};

/** Shows a failed action, with Retry when the server never answered it. */
export function toastFailure(error, retry) {
  toast.error(error, { retry: error.unanswered ? retry : undefined });
}
