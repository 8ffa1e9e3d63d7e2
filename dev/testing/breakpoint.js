/** A step that a mock waits in: `pause()` blocks until the test calls `resume()`. */
export function createBreakpoint() {
  const breakpoint = {};
  const resumed = new Promise(resolve => (breakpoint.resume = resolve));
  breakpoint.reached = new Promise(resolve => {
    breakpoint.pause = () => {
      resolve();
      return resumed;
    };
  });
  return breakpoint;
}
