import { element } from './dom.ts';

export type Say = (words: string, forMs?: number) => void;

/** One line of help over the picture. Empty words take it away. */
export function createHint(parent: HTMLElement): Say {
  const hint = parent.appendChild(element('p', { class: 'hint', role: 'status' }));
  let timer = 0;
  return (words, forMs = 1500) => {
    if (words) hint.textContent = words;
    hint.classList.toggle('shown', words !== '');
    clearTimeout(timer);
    timer = window.setTimeout(() => hint.classList.remove('shown'), forMs);
  };
}
