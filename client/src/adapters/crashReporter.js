import Bugsnag from '@bugsnag/react-native';

const REDACTED_MESSAGE = '[redacted]';

/** Keeps error classes, stack traces and the user id. The rest can quote order or client data. */
function redactEvent(event) {
  for (const error of event.errors) {
    error.errorMessage = REDACTED_MESSAGE;
  }
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
  event.breadcrumbs = [];
}

export function createCrashReporter() {
  try {
    Bugsnag.start({onError: redactEvent});
  } catch {
    // start() throws when the native client is not running: the build has no BUGSNAG_API_KEY.
    return {setUserId() {}, reportError() {}};
  }
  return {
    setUserId: id => Bugsnag.setUser(id ?? undefined),
    reportError: error => Bugsnag.notify(error),
  };
}
