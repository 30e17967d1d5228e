const scaledElements = new WeakSet<HTMLElement>();

function scaleText(fontScale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'),
  ].filter((element) => !scaledElements.has(element));

  for (const element of elements) {
    scaledElements.add(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }
}

/** Enlarges every text as the phone's text size setting does; react-native-web has no such setting. */
export function applyFontScale(fontScale: number): void {
  const observer = new MutationObserver(() => scaleText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
