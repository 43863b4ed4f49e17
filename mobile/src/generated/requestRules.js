// Written by `npm run api:generate` from the backend. Do not edit.

export const requestRules = {};
