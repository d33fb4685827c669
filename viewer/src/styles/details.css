.title {
  grid-area: title;
  p {
    margin-top: 4px;
    color: var(--muted);
  }
  .dealer {
    margin: 0 0 4px;
    color: var(--focus);
    font-weight: 600;
  }
}

.details {
  padding: 0 16px 16px;
  overflow-y: auto;
  background: var(--paper);
  outline-offset: -2px;

  .drawer-control {
    position: sticky;
    top: 4px;
    margin: 0 -12px calc(-1 * var(--target)) auto;
    box-shadow: none;
  }
  h2 {
    padding: 20px 0 8px;
    font-size: 1rem;
    font-weight: 600;
  }
  h2 span {
    margin-left: 2px;
    color: var(--muted);
    font-weight: 400;
  }
  ul {
    display: grid;
    gap: 8px;
    list-style: none;
  }
}

.row {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  text-align: start;
  transition: background 120ms;

  &:active {
    background: var(--rule);
  }
  &[aria-expanded='true'] {
    border-color: var(--ink);
    background: var(--tint);
  }
  .words {
    display: grid;
    flex: 1;
    gap: 2px;
    color: var(--muted);
    font-size: 0.8125rem;
  }
  b {
    color: var(--ink);
    font-size: 0.9375rem;
    font-weight: 600;
  }
}

.facts {
  div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 10px 0;
  }
  div + div {
    border-top: 1px solid var(--rule);
  }
  dt {
    flex: none;
    color: var(--muted);
  }
  dd {
    font-weight: 500;
    text-align: end;
  }
}
