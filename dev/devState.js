/**
 * Returns the state of everything outside the app: switches, the store account, the system's
 * scheduled notifications. It survives a wipe of the app's own data. `onChange` persists it.
 */
export function createDevState(initialValues = {}, onChange = () => {}) {
  const listeners = new Set();
  let values = initialValues;

  return {
    getValues: () => values,

    async setValues(changes) {
      values = { ...values, ...changes };
      listeners.forEach((listener) => listener(changes));
      await onChange(values);
    },

    /** Calls `listener` with the changes of each `setValues`. Returns the unsubscriber. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
