export const DEFAULT_POSITION = {lat: 45.5231, lng: -122.6765};

const DEFAULT_STATE = {
  isOnline: true,
  /** False while the phone reports a connection that reaches no server. */
  isServerReachable: true,
  isForeground: true,
  locationPermission: 'undetermined',
  /** What the user answers when the system asks for the permission. */
  locationPromptAnswer: 'granted',
  /** Null stands for a timeout or for location services that are off. */
  position: DEFAULT_POSITION,
  positionDelayMs: 0,
  cameraPermission: 'undetermined',
  cameraPromptAnswer: 'granted',
  presentedCode: null,
  isShareDismissed: false,
  languageTags: ['en-US'],
  currency: 'USD',
  /** Regular expressions, as strings, matched against each SQL statement. */
  failingSqlPattern: null,
  heldSqlPattern: null,
  /** The same, matched against `METHOD url` of each HTTP request. */
  heldRequestPattern: null,
};

/** The conditions of the fake phone, as plain data that survives JSON. */
export function createDeviceState(initialValues = {}) {
  let values = DEFAULT_STATE;
  const listeners = new Set();

  function update(changes) {
    const unknownKey = Object.keys(changes).find(key => !(key in values));
    if (unknownKey) {
      throw new Error(`Unknown device state key "${unknownKey}"`);
    }
    values = {...values, ...changes};
    [...listeners].forEach(listener => listener(values));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Calls `listener` whenever the value under `key` changes. */
  function subscribeToKey(key, listener) {
    let previousValue = values[key];
    return subscribe(() => {
      if (values[key] !== previousValue) {
        previousValue = values[key];
        listener(previousValue);
      }
    });
  }

  function isMatching(patternKey, text) {
    const pattern = values[patternKey];
    return pattern !== null && new RegExp(pattern, 'is').test(text);
  }

  /** Resolves once the pattern under `patternKey` does not match `text`. */
  async function waitWhileMatching(patternKey, text) {
    while (isMatching(patternKey, text)) {
      await new Promise(resolve => {
        const unsubscribe = subscribe(() => resolve(unsubscribe()));
      });
    }
  }

  update(initialValues);
  return {
    get: () => values,
    update,
    subscribe,
    subscribeToKey,
    isMatching,
    waitWhileMatching,
  };
}
