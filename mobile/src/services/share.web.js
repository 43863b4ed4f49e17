import { toast } from '../state/toasts';

export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  toast.success('Copied to the clipboard.');
}
