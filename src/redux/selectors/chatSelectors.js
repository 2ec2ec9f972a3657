export const selectHasPendingMessages = () => false;
