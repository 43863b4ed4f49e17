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
    onError(event) {
      // The library attaches an error's own fields, such as a server's answer, under its name.
      for (const { errorClass } of event.errors)
        event.clearMetadata(errorClass);
    },
  });
}

export function reportCrash(error) {
  if (bugsnagKey) Bugsnag.notify(error);
}
