// Bugsnag's Expo package runs on phones only; a browser keeps its errors in its console.
export function startCrashReports() {}

export function reportCrash(error) {
  console.error(error);
}
