/**
 * Runs in the page. After each real tap on a footer's or a sheet's button it taps the same spot again, at
 * every frame, so as to meet whatever arrives there. It tells `reportDoubleTap` what came of it.
 */
exports.installDoubleTaps = () => {
  const BUTTONS = ':is([data-testid=footer], [aria-modal=true]) [role=button]';
  const CONTROLS =
    ':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [aria-modal=true] [tabindex="-1"])';
  const GAP_MS = 200;
  const FRAMES = 8;

  // A calendar's days are all one control here, whether chosen or not.
  const labelOf = control =>
    (control.getAttribute('aria-label') ?? control.textContent).replace(
      /^\w+day,? \d.*/,
      'a day',
    );
  /** The same for the same button wherever it shows, whatever its numbers. */
  function nameOf(button) {
    const group = button.closest('[data-testid=footer], [aria-modal=true]');
    const kind = group.matches('[aria-modal]')
      ? `sheet "${group.getAttribute('aria-label')}"`
      : 'footer';
    return `${kind}: ${labelOf(button)}`.replace(/\d+/g, '0');
  }

  let touches = 0;
  addEventListener('pointerdown', () => touches++, {capture: true});

  /** Whether the tap changed anything on the page. */
  async function tap(control, {clientX, clientY, timeStamp}) {
    const second = new MouseEvent('click', {
      bubbles: true,
      detail: 2,
      clientX,
      clientY,
    });
    Object.defineProperty(second, 'timeStamp', {value: timeStamp + GAP_MS});
    const before = document.body.innerHTML;
    control.dispatchEvent(second);
    // React draws a click's result in microtasks, between which no reply or timer can run.
    for (let tick = 0; tick < 20; tick++) {
      await Promise.resolve();
    }
    return document.body.innerHTML !== before;
  }

  async function tapAgain(first, button) {
    const [name, label, touch] = [nameOf(button), labelOf(button), touches];
    let landedOn;
    let counted = false;
    for (let frame = 0; frame < FRAMES && !counted; frame++) {
      await new Promise(requestAnimationFrame);
      if (touch !== touches) {
        // The tour has moved on. Unless something was met by then, this button is tried again alone.
        if (!landedOn) {
          return;
        }
        break;
      }
      const control = document
        .elementFromPoint(first.clientX, first.clientY)
        ?.closest(CONTROLS);
      // Tapping one control again is allowed.
      if (control && (control !== button || labelOf(control) !== label)) {
        landedOn = labelOf(control) || 'the backdrop';
        counted = await tap(control, first);
      }
    }
    window.reportDoubleTap({name, landedOn, counted});
  }

  const offered = () => {
    const front = document.querySelector('[aria-modal=true]') ?? document;
    return [...front.querySelectorAll(BUTTONS)].filter(
      button =>
        button.checkVisibility({visibilityProperty: true}) &&
        !button.closest('[aria-disabled=true], [aria-hidden=true]'),
    );
  };

  window.doubleTaps = {
    offered: () => offered().map(nameOf),
    find: name => offered().find(button => nameOf(button) === name),
  };
  addEventListener(
    'click',
    event => {
      const button = event.isTrusted && event.target.closest(BUTTONS);
      if (button) {
        void tapAgain(event, button);
      }
    },
    {capture: true},
  );
};
