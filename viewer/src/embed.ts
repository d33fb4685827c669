import { iframeSnippet } from '@lotlap/domain/embed';

type Answer = { tour: { url: string; title: string } | null };

const script = document.currentScript as HTMLScriptElement;
const lookup = new URL(`/dealers/${encodeURIComponent(script.dataset.dealer ?? '')}/tour.json`, script.src);

const queryOf = ({ dataset: { lotlapVin, lotlapStock } }: HTMLElement) =>
  new URLSearchParams({
    ...(lotlapVin && { vin: lotlapVin }),
    ...(lotlapStock && { stock: lotlapStock }),
  }).toString();

/** What a slot was last filled for is kept on the slot, so a second copy of this script leaves it alone. */
async function fill(slot: HTMLElement) {
  const query = queryOf(slot);
  if (slot.dataset.lotlapFor === query) return;
  slot.dataset.lotlapFor = query;
  slot.replaceChildren();
  slot.hidden = true;
  if (!query) return;
  const response = await fetch(`${lookup}?${query}`);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  const { tour }: Answer = await response.json();
  if (!tour || queryOf(slot) !== query) return;
  slot.innerHTML = iframeSnippet(tour.url, tour.title);
  slot.hidden = false;
}

function fillAll() {
  for (const slot of document.querySelectorAll<HTMLElement>('[data-lotlap-vin], [data-lotlap-stock]')) {
    fill(slot).catch((error) => console.warn('Lotlap could not look up a tour.', error));
  }
}

fillAll();
// Slots may come after the script, and many dealer sites change cars without loading a page.
new MutationObserver(fillAll).observe(document.documentElement, {
  subtree: true,
  childList: true,
  attributeFilter: ['data-lotlap-vin', 'data-lotlap-stock'],
});
