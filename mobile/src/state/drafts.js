import { createAccountStore } from './accountStore';

const drafts = createAccountStore('drafts', () => ({}));

export const readDraft = (key) => drafts.getState()[key];
export const saveDraft = (key, values) => drafts.setState({ [key]: values });
export const dropDraft = (key) => drafts.setState({ [key]: undefined });
