/** For comforts that a device may refuse, such as a vibration. The work goes on without them. */
export function nicety(attempt: () => unknown) {
  new Promise((resolve) => resolve(attempt())).catch(() => undefined);
}
