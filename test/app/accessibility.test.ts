import axe from 'axe-core';
import { expect, test } from 'vitest';
import { visitEveryScreen } from './everyScreen.ts';
import { appSuite } from './suite.ts';

const suite = appSuite({ worker: true });

/** Runs in the page. */
async function findFaults() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const faults = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

  const showing = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  for (const target of showing('button, input, textarea, [role=radio], [role=tab], [role=switch]')) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`under 44 pt: ${target.ariaLabel ?? target.innerText}`);
  }
  for (const text of showing('[dir=auto]:not([aria-label=Status] *), button')) {
    const { left, right } = text.getBoundingClientRect();
    if (left < -1 || right > window.innerWidth + 1) faults.push(`off the screen: ${text.innerText}`);
  }
  return faults;
}

test('at 320 pt wide, no screen has a serious axe finding, a small target or anything off its edge', async () => {
  const phone = await suite.phone({ camera: 'scene', viewport: { width: 320, height: 568 } });
  await phone.page.addInitScript(axe.source);
  const faults = [];
  await visitEveryScreen(suite.server, phone, async (screen) => {
    faults.push(...(await phone.page.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`));
  });
  expect(faults).toEqual([]);
}, 400_000);
