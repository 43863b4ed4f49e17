/** Runs in the page, and looks at the topmost sheet or else at the screen. */
function findLayoutFaults() {
  const TOUCH = 44;
  const CONTROLS =
    'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const root =
    [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) =>
    (element.ariaLabel ?? element.textContent).trim().slice(0, 60);

  function slidesSideways(element) {
    if (!element) return false;
    const { overflowX, overflowY } = window.getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') ||
      element.matches('.leaflet-container') ||
      slidesSideways(element.parentElement)
    );
  }

  const faults = [];
  for (const control of shown(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (!nameOf(control))
      faults.push(`No name: ${control.outerHTML.slice(0, 200)}`);
    // Seven days of 44 do not fit on the narrowest phones.
    const isWideEnough =
      Math.round(width) >= TOUCH ||
      /^\w+day \d+ \w+ \d{4}/.test(nameOf(control));
    if (!isWideEnough || Math.round(height) < TOUCH)
      faults.push(`"${nameOf(control)}" is only ${width} by ${height}`);
  }
  for (const element of shown(`${CONTROLS}, div[dir]`)) {
    const { left, right } = element.getBoundingClientRect();
    const sticksOut = left < -1 || right > window.innerWidth + 1;
    if (sticksOut && !slidesSideways(element))
      faults.push(`"${nameOf(element)}" runs off the side`);
  }
  return faults;
}

module.exports = { findLayoutFaults };
