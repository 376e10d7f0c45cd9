/** Scales type and line height and nothing else, as a phone's text size setting does. */
export const scaleText = (page, scale) =>
  page.evaluate((factor) => {
    const sizes = (window.unscaledSizes ??= [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .flatMap(({ style }) =>
        ['fontSize', 'lineHeight']
          .filter((property) => style?.[property].endsWith('px'))
          .map((property) => ({ style, property, size: parseFloat(style[property]) })),
      ));
    for (const { style, property, size } of sizes) style[property] = `${size * factor}px`;
    // What `maxFontSizeMultiplier` does on a phone.
    const capped = (window.cappedSizes ??= document.body.appendChild(
      document.createElement('style'),
    ));
    const limits = [...document.querySelectorAll('[data-growth]')].map(
      ({ dataset }) => dataset.growth,
    );
    capped.textContent = [...new Set(limits)]
      .map((limit) => `[data-growth="${limit}"] { zoom: ${Math.min(1, limit / factor)} }`)
      .concat(factor > 1 ? 'input[inputmode=none] { font-size: 42px !important }' : [])
      .concat(`[role=status] > [role=img] { zoom: ${1 / factor} }`)
      .join('');
  }, scale);

/** Runs in the page. Text may be cut short only inside one of `names`. */
function measure({ names, mapLabel }) {
  const SLACK = 1.5;
  const LEAST_ROOM = 96;
  const surface = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set();
  const lines = [];

  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const boxesOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };
  const outsideX = (box, frame) => box.left < frame.left - SLACK || box.right > frame.right + SLACK;
  const outsideY = (box, frame) => box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK;

  /** The frames that a text must stay within, up to whatever scrolls it into view. */
  function framesOf(element) {
    const frames = [];
    let [x, y] = [true, true];
    let scroller;
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, borderLeftWidth, display } = getComputedStyle(parent);
      if (display === 'contents' || display === 'inline') continue;
      if (/auto|scroll/.test(overflowX)) [x, scroller] = [false, scroller ?? parent];
      if (/auto|scroll/.test(overflowY)) [y, scroller] = [false, scroller ?? parent];
      const drawn = borderLeftWidth !== '0px' || parent.matches('button, [role=tab], body');
      if (drawn || overflowX !== 'visible') frames.push({ parent, x, y });
      if (getComputedStyle(parent).position === 'fixed') break;
    }
    return { frames, scroller };
  }

  const walker = document.createTreeWalker(surface, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const { data: text, parentElement: element } = node;
    // Names on a map move with the ground, and slide off its edges.
    if (!shown(element) || element.closest(`[aria-label="${mapLabel}"], textarea`)) continue;
    const { frames, scroller } = framesOf(element);
    const layer = element.closest('[role=status]') ?? scroller;
    const inName = (at) =>
      names.some((name) => {
        const start = text.lastIndexOf(name, at);
        return start >= 0 && at < start + name.length;
      });
    for (const { 0: word, index } of text.matchAll(/[^ \n/–-]+/g)) {
      const boxes = boxesOf(node, index, index + word.length);
      const cutBy = frames.find(({ parent, x, y }) => {
        const frame = parent.getBoundingClientRect();
        return boxes.some((box) => (x && outsideX(box, frame)) || (y && outsideY(box, frame)));
      });
      if (cutBy) {
        const shortened = cutBy.parent === element && inName(index);
        if (!shortened) faults.add(`cut off: ${text}`);
        continue;
      }
      // A link may break anywhere.
      if (!text.startsWith('http') && boxes.some(({ top }) => top >= boxes[0].bottom - 4))
        faults.add(`broken: ${word}`);
      lines.push(...boxes.map((box) => ({ box, node, layer })));
    }
  }

  for (const [index, one] of lines.entries()) {
    for (const other of lines.slice(index + 1)) {
      if (one.node === other.node || one.layer !== other.layer) continue;
      const [a, b] = [one.box, other.box];
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across > SLACK && down > SLACK) {
        faults.add(`overlapping: ${one.node.data} and ${other.node.data}`);
      }
    }
  }

  for (const view of [...surface.querySelectorAll('div')].filter(shown)) {
    if (view.closest('[aria-hidden=true]') || view.clientHeight >= LEAST_ROOM) continue;
    if (view.ariaLabel === mapLabel) faults.add('no room for the map');
    const overflows = view.scrollHeight > Math.max(view.clientHeight, LEAST_ROOM);
    if (overflows && /auto|scroll/.test(getComputedStyle(view).overflowY))
      faults.add(`no room for: ${view.textContent.slice(0, 30)}`);
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  for (const input of [...surface.querySelectorAll('input[placeholder]')].filter(shown)) {
    pen.font = getComputedStyle(input).font;
    if (pen.measureText(input.placeholder).width > input.clientWidth) {
      faults.add(`cut off: ${input.placeholder}`);
    }
  }
  return [...faults];
}

/** The text in view that is cut off, broken inside a word, lying over other text or left no room. */
export const textFaults = (page, { names = [], mapLabel = '' } = {}) =>
  page.evaluate(measure, { names, mapLabel });
