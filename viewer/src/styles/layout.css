/* The frame's shape alone picks the layout: picture only, details beside it, or details below it. */
.tour {
  display: grid;
  grid-template: 'stage' minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;
  overflow: hidden;
  background: var(--paper);
}

.title {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.details {
  z-index: 3;
  display: none;
  grid-area: stage;
  width: min(320px, 100%);
  box-shadow: var(--float);
  &.open {
    display: block;
    animation: arrive 180ms ease-out;
  }
}

.tour:not(.filled) .fills-window {
  display: none;
}

@media (max-width: 559px) {
  .card,
  .card.left {
    width: auto;
    place-self: end stretch;
  }
}

@media (max-height: 399px) {
  .hint {
    inset: 18px 108px auto var(--gutter);
    margin-left: 0;
  }
}

@media (min-width: 960px) and (min-aspect-ratio: 3/2), (max-aspect-ratio: 4/5) and (min-height: 540px) {
  .tour:not(.filled) {
    .title {
      position: static;
      width: auto;
      height: auto;
      padding: 16px;
      clip-path: none;
    }
    .details {
      z-index: auto;
      display: block;
      grid-area: details;
      width: auto;
      border-top: 1px solid var(--rule);
      box-shadow: none;
    }
    .drawer-control {
      display: none;
    }
    .fills-window {
      display: grid;
    }
  }
}

@media (min-width: 960px) and (min-aspect-ratio: 3/2) {
  .tour:not(.filled) {
    grid-template: 'stage title' auto 'stage details' minmax(0, 1fr) / minmax(0, 1fr) 320px;
    .title,
    .details {
      border-left: 1px solid var(--rule);
    }
    .title {
      padding-block: 20px;
    }
  }
}

@media (max-aspect-ratio: 4/5) and (min-height: 540px) {
  .tour:not(.filled) {
    --hint-lift: 8px;
    grid-template: 'title' auto 'stage' auto 'controls' auto 'details' minmax(0, 1fr) / minmax(0, 1fr);

    .poster {
      position: static;
      height: auto;
      max-height: 55vh;
    }
    .controls {
      grid-area: controls;
      grid-template: 'switch zoom full' / 1fr auto auto;
      gap: 6px;
      padding-inline: min(16px, 2vw + 100vw - 324px);
    }
    .switch {
      justify-self: start;
    }
    .card:not(.large) {
      grid-area: controls / 1 / details;
      width: auto;
      max-height: none;
      margin: 4px 0 0;
      place-self: stretch;
      border-radius: 16px 16px 0 0;
    }
  }
}

.tour .card.large {
  grid-area: 1 / 1 / -1 / -1;
  max-height: none;
  margin: 0;
  border-radius: 0;
  width: auto;
  place-self: stretch;
  .note {
    display: none;
  }
}
