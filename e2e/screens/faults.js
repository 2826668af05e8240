/** Runs in the page. Lists what is wrong with the layout and the words of the screen or sheet on top. */
export function findFaults({ language }) {
  const SLACK = 1;
  const TOUCH = 48;
  const CONTROLS =
    'button, input, textarea, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
  const UNFILLED = /\{\{|\}\}|\b(undefined|null|NaN|Invalid Date)\b|\[object/;
  const RAW_KEY = /\b[a-z]{2,}([A-Z][a-z]+)+\b|\b[a-z]\w+[._:][a-z]\w+/;
  // Names of formats and keys, and serial numbers, are the same in Russian.
  const LATIN_IN_RUSSIAN =
    /(?<![\w-])(?!CSV|XLSX?|PDF|QR|Android|iPhone|Safari|Chrome|Excel|Enter|English|https)[A-Za-z]{2,}(?![\w-])/;

  // A payment's reference is random, and longer than a line.
  const REFERENCE = /[\w-]{30,}/;

  const faults = [];
  const report = (fault, text) => faults.push(`${fault}: ${text.trim().slice(0, 60)}`);
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const top = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const elements = [...top.querySelectorAll('*')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], noscript'),
  );
  const texts = elements.flatMap((element) =>
    [...element.childNodes].filter(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim() && !REFERENCE.test(node.data),
    ),
  );
  const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);

  function countLines(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
    return new Set(pieces.map(({ top }) => top)).size;
  }

  function checkWords(text) {
    if (UNFILLED.test(text)) report('unfilled blank', text);
    else if (RAW_KEY.test(text)) report('raw key', text);
    else if (language === 'ru' && LATIN_IN_RUSSIAN.test(text)) report('English in Russian', text);
  }

  function checkSides(element) {
    const { left, right } = element.getBoundingClientRect();
    const sticksOut = left < -SLACK || right > innerWidth + SLACK;
    if (sticksOut && !ancestorsOf(element).some((parent) => scrolls(parent, 'X')))
      report('off the side', nameOf(element));
  }

  function checkText(node) {
    const box = node.parentElement;
    checkWords(node.data);
    checkSides(box);
    if (box.clientWidth && box.scrollWidth > box.clientWidth + SLACK) report('cut short', node.data);
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}|\d+([,.:\u00a0]\d+)*/gu)) {
      // The first letter is left out, since a hyphen that ends the line above counts as part of it.
      if (countLines(node, index + 1, index + word.length) > 1) report('broken word', word);
    }
  }

  function checkControl(control) {
    checkSides(control);
    // The switch's own input lies inside its row, which is the target.
    if (control.parentElement.closest(CONTROLS)) return;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < TOUCH - SLACK) report('small target', nameOf(control));
  }

  /** What a scrolling area ends with must come clear of the tab bar, and the rest must stand above it. */
  function checkTabBar(tabBar) {
    const barTop = tabBar.getBoundingClientRect().top;
    for (const { parentElement: box, data } of texts.filter((node) => !tabBar.contains(node))) {
      const area = ancestorsOf(box).find((parent) => scrolls(parent, 'Y'));
      const leftToScroll = area ? area.scrollHeight - area.clientHeight - area.scrollTop : 0;
      if (box.getBoundingClientRect().bottom - leftToScroll > barTop + SLACK)
        report('behind the tab bar', data);
    }
  }

  texts.forEach(checkText);
  for (const icon of top.querySelectorAll('[data-icon]')) {
    if (getComputedStyle(icon, ':before').content === 'none')
      report('icon not in the font', icon.dataset.icon);
  }
  for (const element of elements) {
    for (const text of [element.ariaLabel, element.placeholder, element.alt]) if (text) checkWords(text);
    if (element.matches(CONTROLS)) checkControl(element);
    if (element.matches('[role="tablist"]')) checkTabBar(element);
  }
  return [...new Set(faults)];
}
