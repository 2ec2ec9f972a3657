/**
 * Returns the argument of each `register...Listeners` function, and `dispose`.
 *
 * - `onAction(actionCreatorOrMatcher, effect)` calls `effect(action, previousState)` after the reducers.
 * - `observe(selectValue, onChange, isEqual?)` calls `onChange(value, previousValue, action)` when
 *   the selected value changes.
 * - `onDispose(cleanUp)` registers a function for `store.dispose()`.
 */
const createListenerContext = ({ store, services, listenerMiddleware }) => {
  const { dispatch, getState, subscribe } = store;
  const cleanUpFunctions = [listenerMiddleware.clearListeners];

  const onAction = (pattern, effect) =>
    listenerMiddleware.startListening({
      matcher: pattern.match ?? pattern,
      effect: (action, listenerApi) => effect(action, listenerApi.getOriginalState()),
    });

  const observe = (selectValue, onChange, isEqual = Object.is) => {
    let currentValue = selectValue(getState());
    return listenerMiddleware.startListening({
      // An earlier listener may have dispatched, so the predicate's state argument can be stale.
      predicate: () => !isEqual(selectValue(getState()), currentValue),
      effect: (action) => {
        const previousValue = currentValue;
        currentValue = selectValue(getState());
        return onChange(currentValue, previousValue, action);
      },
    });
  };

  return {
    dispatch,
    getState,
    subscribe,
    services,
    onAction,
    observe,
    onDispose: (cleanUp) => cleanUpFunctions.push(cleanUp),
    dispose: () => cleanUpFunctions.splice(0).forEach((cleanUp) => cleanUp()),
  };
};

export default createListenerContext;
