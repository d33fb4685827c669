@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  --paper: #fff;
  --tint: #f7f7f7;
  --rule: #e8e8e8;
  --outline: #d0d0d0;
  --faint: #a0a0a0;
  --muted: #5a5a5a;
  --soft-ink: #2a2a2a;
  --ink: #000;
  --accent: #23837b;
  --focus: #007a7a;
  --lift: 0 0 0 1px rgb(0 0 0 / 8%), 0 1px 4px rgb(0 0 0 / 10%);
  --float: 0 0 0 1px rgb(0 0 0 / 8%), 0 8px 28px rgb(0 0 0 / 16%);
  --target: 44px;
  --gutter: 12px;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

html,
body {
  height: 100%;
}

body {
  color: var(--ink);
  font:
    0.875rem / 1.3 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
  letter-spacing: -0.01em;
  text-wrap: balance;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

svg {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.notice {
  display: grid;
  min-height: 100%;
  padding: 16px;
  gap: 8px;
  place-content: center;
  justify-items: center;
  background: var(--paper);
  text-align: center;

  svg {
    width: 128px;
    height: 72px;
    margin-bottom: 8px;
    color: var(--accent);
  }
  p {
    max-width: 300px;
    color: var(--muted);
    font-size: 1rem;
    line-height: 1.4;
    text-wrap: balance;
  }
}

@keyframes arrive {
  from {
    opacity: 0;
    translate: 0 6px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
