export const experience = {};
