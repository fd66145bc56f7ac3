import {displayBanner} from './banners';

const POLL_INTERVAL_MS = 1000;

interface TextMessage {
  id: string;
  to: string;
  body: string;
  sentAt: string;
}

/** Displays each text that the dev server sends from now on, the sign-in code included. */
export function displayArrivingTexts(): void {
  const startedAt = Date.now();
  const displayedIds = new Set<string>();

  async function pollTexts() {
    const texts: TextMessage[] = await (await fetch('/dev/texts')).json();
    for (const {id, to, body, sentAt} of texts) {
      if (Date.parse(sentAt) >= startedAt && !displayedIds.has(id)) {
        displayedIds.add(id);
        displayBanner({
          source: 'Messages',
          text: `To ${to.split('@')[0]}: ${body}`,
        });
      }
    }
  }

  // A failed poll means that the server is restarting; the next one catches up.
  setInterval(
    () => navigator.onLine && pollTexts().catch(() => undefined),
    POLL_INTERVAL_MS,
  );
}
