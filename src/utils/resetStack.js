/** Replaces every screen above Home with `routes`. Home stays mounted. */
const resetStack = (navigation, routes = []) =>
  navigation.reset({ index: routes.length, routes: [navigation.getState().routes[0], ...routes] });

export default resetStack;
