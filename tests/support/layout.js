import {createRequire} from 'node:module';
import {readFileSync} from 'node:fs';

const AXE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

// Runs in the page.
function measure() {
  const faults = [];
  const root =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const controls =
    'input,textarea,[role=button],[role=tab],[role=radio],[role=checkbox],[role=switch]';
  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.min(width, height) < 55.5) {
      faults.push(`Too small: ${control.ariaLabel ?? control.innerText}`);
    }
  }
  const scrollerOf = element => {
    const {overflowY} = getComputedStyle(element);
    return overflowY === 'auto' || element === root
      ? element
      : scrollerOf(element.parentElement);
  };
  const lines = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const {parentElement: parent, data} = texts.currentNode;
    if (!data.trim() || !isShown(parent)) continue;
    if (parseFloat(getComputedStyle(parent).fontSize) < 16)
      faults.push(`Tiny text: ${data}`);
    const range = document.createRange();
    range.selectNodeContents(texts.currentNode);
    const scroller = scrollerOf(parent);
    for (const line of range.getClientRects()) {
      if (line.width < 1) continue;
      lines.push({line, data, scroller, parent});
      if (line.left < 0 || line.right > innerWidth + line.height / 3)
        faults.push(`Off the screen: ${data}`);
      for (
        let holder = parent;
        holder !== scroller;
        holder = holder.parentElement
      ) {
        const box = holder.getBoundingClientRect();
        // A space at the end of a line may hang outside it.
        const slack = line.height / 3;
        const isOutside =
          line.left < box.left - 1 ||
          line.right > box.right + slack ||
          line.top < box.top - 3 ||
          line.bottom > box.bottom + 3;
        if (box.width > 0 && isOutside) faults.push(`Clipped: ${data}`);
      }
    }
  }
  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across =
        Math.min(a.line.right, b.line.right) -
        Math.max(a.line.left, b.line.left);
      const down =
        Math.min(a.line.bottom, b.line.bottom) -
        Math.max(a.line.top, b.line.top);
      if (
        a.scroller === b.scroller &&
        a.parent !== b.parent &&
        across > 8 &&
        down > 3
      ) {
        faults.push(`Overlap: ${a.data} / ${b.data}`);
      }
    }
  }
  return [...new Set(faults)];
}

/** Small controls, and text that is tiny, clipped or overlapping. */
export const layoutFaults = page => page.evaluate(measure);

/** Resolves once three frames in a row have changed nothing on the page. */
export const settled = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stillFrames++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

/** With `runOnly`, only that one of axe's rules. */
export async function axeFaults(page, {highContrast, runOnly}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  // axe lets large text get by with less contrast. These screens do not.
  const ratio = {expected: highContrast ? 7 : 4.5};
  const {violations} = await page.evaluate(
    ([expected, rules]) => {
      const options = {contrastRatio: {normal: expected, large: expected}};
      window.axe.configure({checks: [{id: 'color-contrast', options}]});
      return window.axe.run({resultTypes: ['violations'], ...rules});
    },
    [ratio, runOnly && {runOnly}],
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      ({html, failureSummary}) =>
        `${id}: ${html.slice(0, 160)} ${failureSummary.slice(0, 200)}`,
    ),
  );
}
