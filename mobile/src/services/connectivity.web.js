import { onlineManager } from '@tanstack/react-query';

/** The query client follows the browser's events by itself, but assumes that it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
