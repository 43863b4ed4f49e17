const silent = () => {};

export const haptics = { tap: silent, success: silent, failure: silent };
