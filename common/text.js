export const countCodePoints = (text) => Array.from(text).length;
