.controls {
  z-index: 1;
  display: grid;
  grid-area: stage;
  grid-template: '. . zoom' 1fr 'list switch full' auto / 1fr auto 1fr;
  padding: var(--gutter);
  place-items: start end;
  pointer-events: none;

  > * {
    grid-area: full;
    pointer-events: auto;
  }
  .drawer-control {
    grid-area: list;
    justify-self: start;
  }
}

.round,
.zoom,
.switch {
  border-radius: 22px;
  background: var(--paper);
  box-shadow: var(--lift);
}

.round {
  position: relative;
  display: grid;
  flex: none;
  width: var(--target);
  height: var(--target);
  place-items: center;
  transition: background 120ms;

  &:active {
    background: var(--rule);
  }
  &[aria-disabled='true'] {
    color: var(--faint);
    cursor: default;
  }
}

.count {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 18px;
  padding: 0 5px;
  border-radius: 9px;
  background: var(--accent);
  color: var(--paper);
  font-size: 11px;
  font-weight: 700;
  line-height: 18px;
  white-space: nowrap;
}

.controls .zoom {
  display: flex;
  grid-area: zoom;
  min-width: 0;
  .round {
    box-shadow: none;
  }
}

.controls .switch {
  display: flex;
  grid-area: switch;

  button {
    min-height: var(--target);
    padding: 0 13px;
    border: 3px solid transparent;
    border-radius: inherit;
    background-clip: padding-box;
    font-weight: 600;
    white-space: nowrap;
    transition:
      background-color 180ms,
      color 180ms;
  }
  button:active {
    background-color: var(--rule);
  }
  button[aria-pressed='true'] {
    background-color: var(--ink);
    color: var(--paper);
  }
}

@media (hover: hover) {
  .round:hover:not(:active, [aria-disabled='true']),
  .row:hover:not(:active) {
    background: var(--tint);
  }
}
