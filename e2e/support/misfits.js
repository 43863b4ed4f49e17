/** Runs in the page: what is too small for a thumb, or sticks out of the window's side. */
function findMisfits(roles) {
  const TOUCH = 44;
  const controls = [
    ...roles.map((role) => `[role="${role}"]`),
    'input',
    'textarea',
  ].join();
  const describe = (node) =>
    `"${(node.getAttribute('aria-label') ?? node.textContent).slice(0, 60)}"`;
  const isShown = (node) =>
    node.checkVisibility({ visibilityProperty: true }) &&
    !node.closest('[aria-hidden="true"], [inert]');
  const movesSideways = (node) =>
    Boolean(node) &&
    (getComputedStyle(node).overflowX === 'auto' ||
      node.classList.contains('leaflet-container') ||
      movesSideways(node.parentElement));
  const hasWords = (node) =>
    [...node.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);

  return [...document.body.querySelectorAll('*')]
    .filter(isShown)
    .flatMap((node) => {
      const isControl = node.matches(controls);
      if (!isControl && !hasWords(node)) return [];
      const { left, right, width, height } = node.getBoundingClientRect();
      if (isControl && Math.round(Math.min(width, height)) < TOUCH)
        return `${describe(node)} is only ${Math.round(width)} × ${Math.round(height)}`;
      // Cut-off text is as wide as it would have been, but its line hides the rest.
      const isCutOff = getComputedStyle(node).display === 'inline';
      const sticksOut = left < -1 || right > window.innerWidth + 1;
      return sticksOut && !isCutOff && !movesSideways(node)
        ? `${describe(node)} sticks out sideways`
        : [];
    });
}

module.exports = { findMisfits };
