export const pedometer = {};
