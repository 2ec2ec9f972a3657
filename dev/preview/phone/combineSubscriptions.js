/** Returns one unsubscribe function that calls each of `unsubscribeFunctions`. */
const combineSubscriptions =
  (...unsubscribeFunctions) =>
  () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

export default combineSubscriptions;
