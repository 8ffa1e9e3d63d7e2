/**
 * Resolves on SIGINT or SIGTERM. The listeners stay: when a whole process group
 * is signalled, npm repeats the signal, which would otherwise end the process.
 */
export function waitForStopSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
