export const basePath = 'app';

// The address bar keeps the link by itself while its owner signs in.
export const entryLink = undefined;

export function forgetEntryLink() {
  window.history.replaceState(null, '', `/${basePath}`);
}
