export const screens = [];
export const tabs = [];
export const background = [];
