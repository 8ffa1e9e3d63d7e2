// The library's JavaScript runs unchanged; only its native module is mocked.
const NATIVE_CONFIGURATION = {
  apiKey: '0123456789abcdef0123456789abcdef',
  autoDetectErrors: false,
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
};

function loadCrashReporter(configure = () => NATIVE_CONFIGURATION) {
  jest.resetModules();
  const nativeClient = {
    configure,
    dispatch: jest.fn(),
    getPayloadInfo: () => ({
      app: {},
      device: {},
      threads: [],
      breadcrumbs: [
        {message: 'Opened Harbour Deli', type: 'manual', metadata: {}},
      ],
    }),
    updateUser: jest.fn(),
  };
  const {NativeModules, TurboModuleRegistry} = require('react-native');
  NativeModules.BugsnagReactNativeEmitter = {
    addListener() {},
    removeListeners() {},
  };
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name =>
      name === 'BugsnagReactNative' ? nativeClient : null,
    );
  const {createCrashReporter} = require('./crashReporter');
  return {crashReporter: createCrashReporter(), nativeClient};
}

function captureReport({crashReporter, nativeClient}, error) {
  return new Promise(resolve => {
    nativeClient.dispatch.mockImplementation(resolve);
    crashReporter.reportError(error);
  });
}

beforeAll(() => {
  global.RN$Bridgeless = true;
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a report keeps the error class and the stack trace', async () => {
  const report = await captureReport(loadCrashReporter(), new RangeError('x'));
  expect(report.errors[0].errorClass).toBe('RangeError');
  expect(report.errors[0].stacktrace[0].file).toContain('crashReporter.test');
});

test.each([
  ['a message', new Error('No price for Harbour Deli')],
  ['a cause', new Error('Save failed', {cause: new Error('Harbour Deli')})],
  ['a thrown object', {clientName: 'Harbour Deli'}],
  ['a native breadcrumb', new Error('Save failed')],
])('a report holds no client data from %s', async (source, error) => {
  const report = await captureReport(loadCrashReporter(), error);
  expect(JSON.stringify(report)).not.toContain('Harbour Deli');
});

test('a report identifies the user by id alone', async () => {
  const context = loadCrashReporter();
  context.crashReporter.setUserId('user-1');
  const report = await captureReport(context, new Error('x'));
  expect(report.user).toEqual({id: 'user-1'});
});

test('a null id clears the user', async () => {
  const context = loadCrashReporter();
  context.crashReporter.setUserId('user-1');
  context.crashReporter.setUserId(null);
  const report = await captureReport(context, new Error('x'));
  expect(report.user).toEqual({});
});

test('does nothing when the native client has not started', () => {
  const {crashReporter, nativeClient} = loadCrashReporter(() => {
    throw new Error('Failed to initialise the native Bugsnag Android client');
  });
  crashReporter.setUserId('user-1');
  crashReporter.reportError(new Error('x'));
  expect(nativeClient.updateUser).not.toHaveBeenCalled();
  expect(nativeClient.dispatch).not.toHaveBeenCalled();
});
