// Lives on the global object so that it outlasts jest.resetModules(), as a phone's storage outlasts the app.
const parts = (globalThis.phoneParts ??= new Map());

/** A double's mutable state, put back to `create()` before each test. */
export function phoneState(name, create) {
  if (!parts.has(name)) {
    parts.set(name, { state: create(), create });
  }
  return parts.get(name).state;
}

export function resetPhoneState() {
  parts.forEach(({ state, create }) => Object.assign(state, create()));
}
