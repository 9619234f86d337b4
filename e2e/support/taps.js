/** Runs in the page. */
function stampClicks() {
  let added = 0;
  addEventListener(
    'click',
    event => {
      if (event.isTrusted) {
        added += 1000;
        Object.defineProperty(event, 'timeStamp', {
          value: event.timeStamp + added,
        });
      }
    },
    {capture: true},
  );
}

/**
 * The app ignores a second tap that comes too soon to be meant, and a script taps that fast all the time.
 * So each click is stamped a second later than the one before, as a person's would be, and nothing waits.
 */
exports.spaceTaps = context => context.addInitScript(stampClicks);
