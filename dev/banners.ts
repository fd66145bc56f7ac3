const DISPLAY_DURATION_MS = 12_000;

interface Banner {
  /** The part of the phone that would display this, such as "Messages". */
  source: string;
  text: string;
  onClick?: () => void;
}

/** Displays, over the preview, what would happen outside the app on a phone. */
export function displayBanner({source, text, onClick}: Banner): void {
  const element = document.createElement(onClick ? 'button' : 'div');
  element.dataset.source = source;
  element.textContent = `${source}\n${text}`;
  element.onclick = () => {
    element.hidden = true;
    onClick?.();
  };
  document.getElementById('banners')?.append(element);
  // Hidden and not removed, so that a test can count the banners of its whole run.
  setTimeout(() => (element.hidden = true), DISPLAY_DURATION_MS);
}
