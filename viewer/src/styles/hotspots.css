.feature {
  --dot: var(--accent);
  --on-dot: var(--paper);
}
.minor {
  --dot: #f9d08d;
  --on-dot: var(--soft-ink);
  --chip: var(--rule);
  --on-chip: #414141;
}
.moderate {
  --dot: #e9a840;
  --on-dot: var(--soft-ink);
  --chip: #fde6c0;
  --on-chip: #875300;
}
.severe {
  --dot: #dd2626;
  --on-dot: var(--paper);
  --chip: #dd2626;
  --on-chip: var(--paper);
}

.dot {
  display: grid;
  flex: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  place-items: center;
  background: var(--dot);
  color: var(--on-dot);
  svg {
    width: 15px;
    height: 15px;
    stroke-width: 3.2;
  }
}

.chip {
  flex: none;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--chip);
  color: var(--on-chip);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
}

.marker {
  position: absolute;
  top: calc(var(--target) / -2);
  left: calc(var(--target) / -2);
  display: grid;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;
  place-items: center;
  outline-offset: -2px;
  will-change: transform;

  .dot {
    box-shadow:
      0 0 0 2px var(--paper),
      0 2px 8px 2px rgb(0 0 0 / 35%);
    transition:
      scale 150ms,
      box-shadow 150ms;
  }
  &:hover .dot {
    scale: 1.15;
  }
  &[aria-expanded='true'] .dot {
    box-shadow:
      0 0 0 2px var(--paper),
      0 0 0 8px rgb(255 255 255 / 45%);
    scale: 1.15;
  }
}

.card {
  z-index: 2;
  display: flex;
  flex-direction: column;
  grid-area: stage;
  gap: 12px;
  place-self: start end;
  width: min(320px, 46%);
  max-height: calc(100% - 2 * var(--gutter));
  margin: var(--gutter);
  padding: 16px;
  overflow-y: auto;
  border-radius: 16px;
  outline: 0;
  background: var(--paper);
  box-shadow: var(--float);
  animation: arrive 180ms ease-out;

  &.left {
    justify-self: start;
  }
  h2 {
    font-size: 1.1875rem;
    font-weight: 600;
    line-height: 1.25;
  }
  .round {
    margin: -4px -4px 0 0;
    background: var(--tint);
    box-shadow: none;
  }
}

.card-head {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}
.place {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin-top: 6px;
  color: var(--muted);
}
.note {
  color: var(--soft-ink);
  line-height: 1.45;
  white-space: pre-line;
}

.closeup {
  display: flex;
  min-height: 120px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--tint);
  cursor: zoom-in;
  img {
    width: 100%;
    max-height: 100%;
    align-self: stretch;
    object-fit: contain;
  }
  .large & {
    flex: 1 1 0;
    cursor: zoom-out;
  }
}
