import Bugsnag from '@bugsnag/expo';
import { bugsnagKey } from '../config';

/** A report holds the error, its stack and the device, and nothing that a person typed. */
export function startCrashReports() {
  if (!bugsnagKey) return;
  Bugsnag.start({
    apiKey: bugsnagKey,
    collectUserIp: false,
    // Request and console breadcrumbs would carry positions, tokens and chat text.
    enabledBreadcrumbTypes: [],
    // Where the library attaches a thrown value that is no Error, whatever it holds.
    redactedKeys: ['non-error parameter', 'error cause'],
  });
}

export function reportCrash(error) {
  if (bugsnagKey) Bugsnag.notify(error);
}
