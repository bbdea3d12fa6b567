/**
 * Lists the visible text that is clipped, outside the viewport or broken inside a word. Truncation by
 * `numberOfLines` and content that a scroll view can reveal are not reported.
 *
 * Runs in the page through `page.evaluate`, so it cannot refer to anything outside its own body.
 */
export function listClippedText(): string[] {
  const TOLERANCE_PX = 2;
  // Longer values, such as an email address, are expected to wrap or to scroll inside their input.
  const SHORT_WORD_PATTERN = /(?<=^|\s)[\p{L}\d.,:%’']{2,14}(?=\s|$)/gu;
  const MAX_SHORT_VALUE_LENGTH = 8;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function findClippedEdge(element: Element): string | undefined {
    const box = element.getBoundingClientRect();
    for (const { overflow, start, end } of AXES) {
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const overflowMode = getComputedStyle(ancestor)[overflow];
        if (overflowMode === 'auto' || overflowMode === 'scroll') break;
        const isRoot = ancestor === document.body;
        if (overflowMode === 'visible' && !isRoot) continue;
        const bounds = isRoot ? new DOMRect(0, 0, innerWidth, innerHeight) : ancestor.getBoundingClientRect();
        if (box[start] < bounds[start] - TOLERANCE_PX) return start;
        if (box[end] > bounds[end] + TOLERANCE_PX) return end;
        if (isRoot) break;
      }
    }
    return undefined;
  }

  function findBrokenWord(element: Element): string | undefined {
    const range = document.createRange();
    for (const node of Array.from(element.childNodes)) {
      if (!(node instanceof Text)) continue;
      for (const { 0: word, index } of node.data.matchAll(SHORT_WORD_PATTERN)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set(Array.from(range.getClientRects(), (line) => line.top)).size > 1) return word;
      }
    }
    return undefined;
  }

  function findProblem(element: HTMLElement, text: string): string | undefined {
    const clippedEdge = findClippedEdge(element);
    if (clippedEdge) return `is clipped at the ${clippedEdge}`;
    if (element instanceof HTMLInputElement) {
      const isOverflowing = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
      return isOverflowing && text.length <= MAX_SHORT_VALUE_LENGTH ? 'is wider than its input' : undefined;
    }
    const brokenWord = findBrokenWord(element);
    return brokenWord && `breaks inside "${brokenWord}"`;
  }

  // react-native-web sets `dir` on every outermost Text and on every TextInput.
  return Array.from(document.querySelectorAll<HTMLElement>('body [dir="auto"]')).flatMap((element) => {
    const text = element instanceof HTMLInputElement ? element.value : element.textContent;
    if (!text || !element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return [];
    // Text in a hidden container is decoration, or is laid out off the screen for an image capture.
    if (element.parentElement?.closest('[aria-hidden="true"]')) return [];
    const problem = findProblem(element, text);
    return problem ? [`"${text.slice(0, 60)}" ${problem}`] : [];
  });
}
