/** Returns a function that calls `load` once, and again after a rejection. */
export function cacheResult(load) {
  let result = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
