.stage {
  position: relative;
  grid-area: stage;
  overflow: hidden;
  overflow: clip;
  isolation: isolate;
  cursor: grab;
  user-select: none;
  /* Up and down belong to the page, until the shopper zooms in. */
  touch-action: pan-y;

  &:active {
    cursor: grabbing;
  }
  &.zoomed {
    touch-action: none;
  }
}

.poster,
.surface,
.view,
.view > canvas {
  position: absolute;
  inset: 0;
  display: block;
  width: 100%;
  height: 100%;
}

.poster {
  object-fit: contain;
  .live & {
    visibility: hidden;
  }
}

.surface:focus-visible {
  outline: 0;
  &::after {
    position: absolute;
    inset: 0;
    border: 2px solid var(--focus);
    content: '';
  }
}

.view {
  visibility: hidden;
  isolation: isolate;
  pointer-events: none;
  &.shown {
    visibility: visible;
  }
}

.hint {
  position: absolute;
  z-index: 1;
  right: var(--gutter);
  bottom: var(--hint-lift, 68px);
  left: var(--gutter);
  width: fit-content;
  margin: auto;
  padding: 7px 14px;
  border-radius: 16px;
  background: var(--soft-ink);
  color: var(--paper);
  font-size: 0.8125rem;
  font-weight: 500;
  visibility: hidden;
  opacity: 0;
  pointer-events: none;
  transition:
    opacity 180ms,
    visibility 180ms;

  &.shown {
    visibility: visible;
    opacity: 1;
  }
}
