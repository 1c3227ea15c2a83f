/** Returns a listener predicate that is true when an action changes any of `selectors`' values. */
export function hasChanged(...selectors) {
  return (_action, state, previousState) =>
    selectors.some((selectValue) => selectValue(state) !== selectValue(previousState));
}
