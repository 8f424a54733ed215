/**
 * Runs in the page. Measures every line of text and every control on the top screen or dialog, and
 * names those that are cut off, spill out of their box, break inside a word or lie on one another.
 * A family's own words, matched by `elidable`, may be cut short or broken.
 */
export function findMisfits({ elidable, inView }: { elidable: RegExp; inView?: RegExp }): string[] {
  /** Boxes are rounded to whole pixels in places. */
  const SLACK = 1.5;
  /** Half the height of a line's ink. The box that the browser gives is much taller. */
  const HALF_INK_EM = 0.42;
  const CONTROL = 'button, input, [role=radio], [role=switch], [role=tab], [data-testid=abacus]';

  const faults = new Set<string>();
  const root = document.querySelector('[aria-modal=true]') ?? document.getElementById('root');
  const isVisible = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const isScroller = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);
  const ancestry = (element) =>
    element === root ? [root] : [element, ...ancestry(element.parentElement)];

  const within = (inner, outer, [start, end]) =>
    inner[start] >= outer[start] - SLACK && inner[end] <= outer[end] + SLACK;
  const AXES = { overflowX: ['left', 'right'], overflowY: ['top', 'bottom'] };

  const common = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const hasArea = (box) => box.right - box.left > SLACK && box.bottom - box.top > SLACK;

  function wordsOf(node) {
    const element = node.parentElement;
    const name = `"${element.textContent.slice(0, 30)}"`;
    const isOwn = elidable.test(element.textContent);
    const half = parseFloat(getComputedStyle(element).fontSize) * HALF_INK_EM;
    return [...node.data.matchAll(/[+−]?[\w']+(?:[,.]\d+)*|[^\s\w]+/g)].flatMap((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (/\w/.test(word[0]) && !isOwn && new Set(lines.map(({ top }) => top)).size > 1) {
        faults.add(`"${word[0]}" breaks over two lines`);
      }
      return lines.map(({ left, right, top, height }) => {
        const box = { left, right, top: top + height / 2 - half, bottom: top + height / 2 + half };
        return { element, name, box, isOwn, isText: true };
      });
    });
  }

  /** Follows a piece out through each box around it. Returns the part of it that is drawn. */
  function checkBoxes({ element, name, box, isOwn, isText }) {
    let drawn = box;
    const open = new Map(Object.entries(AXES));
    for (const outer of ancestry(isText ? element : element.parentElement)) {
      const style = getComputedStyle(outer);
      if (style.display === 'contents' || style.display === 'inline') continue;
      const bounds =
        outer === root ? new DOMRect(0, 0, innerWidth, innerHeight) : outer.getBoundingClientRect();
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || outer.matches('button');
      if (isOwn && outer === element && style.overflowX !== 'visible')
        drawn = common(drawn, bounds);
      if (!hasArea(drawn)) break;
      for (const [overflow, axis] of open) {
        if (/auto|scroll/.test(style[overflow])) open.delete(overflow);
        else if (within(drawn, bounds, axis)) continue;
        else if (style[overflow] !== 'visible' || outer === root || isPainted) {
          faults.add(
            `${name} ${style[overflow] === 'visible' ? 'spills out of its box' : 'is cut off'}`,
          );
          return style[overflow] === 'visible' ? drawn : common(drawn, bounds);
        }
      }
    }
    return drawn;
  }

  /** What has scrolled out of sight cannot cover anything outside its list. */
  const seenBeside = (piece, other) =>
    piece.scrollers
      .filter((scroller) => !other.scrollers.includes(scroller))
      .reduce((box, scroller) => common(box, scroller.getBoundingClientRect()), piece.box);

  const pieces = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    if (isVisible(texts.currentNode.parentElement)) pieces.push(...wordsOf(texts.currentNode));
  }
  for (const element of [...root.querySelectorAll(CONTROL)].filter(isVisible)) {
    const name = element.dataset.testid ?? `the control "${element.ariaLabel}"`;
    pieces.push({ element, name, box: element.getBoundingClientRect() });
  }
  for (const piece of pieces) {
    piece.box = checkBoxes(piece);
    piece.scrollers = ancestry(piece.element).filter(isScroller);
  }

  pieces.forEach((a, index) => {
    for (const b of pieces.slice(index + 1)) {
      if (!hasArea(common(a.box, b.box))) continue;
      if (a.element.contains(b.element) || b.element.contains(a.element)) continue;
      if (hasArea(common(seenBeside(a, b), seenBeside(b, a))))
        faults.add(`${a.name} lies on ${b.name}`);
    }
    const seen = seenBeside(a, { scrollers: [] });
    if (inView?.test(a.name) && !Object.values(AXES).every((axis) => within(a.box, seen, axis))) {
      faults.add(`${a.name} needs a scroll`);
    }
  });

  for (const field of root.querySelectorAll('[inputmode=none]')) {
    if (field.scrollWidth > field.clientWidth) faults.add(`"${field.value}" is cut off`);
  }
  return [...faults];
}
