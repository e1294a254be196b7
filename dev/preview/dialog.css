dialog {
  width: 348px;
  max-width: calc(100vw - 12px);
  padding: 20px 20px 8px;
  border-radius: 24px;
  background: var(--surface);
  color: var(--ink);
  font:
    16px / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  h2 {
    margin-bottom: 8px;
    font-size: 20px;
    font-weight: 600;
  }

  p {
    color: var(--muted);
    white-space: pre-wrap;
  }

  input {
    width: 100%;
    padding: 12px;
    border-radius: 12px;
    background: var(--sunken);
    color-scheme: light dark;
    font-size: 28px;
  }

  nav {
    display: flex;
    align-items: center;
    justify-content: space-between;
    font-weight: 600;
  }

  footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
    column-gap: 24px;
    margin-top: 12px;
    color: var(--accent);
    font-weight: 600;
  }

  button {
    min-width: 44px;
    min-height: 44px;
    border-radius: 22px;

    &:disabled {
      color: var(--disabled);
    }

    &[aria-pressed="true"] {
      background: var(--primary);
      color: var(--onPrimary);
    }

    &.destructive {
      color: var(--danger);
    }
  }

  .calendar {
    display: grid;
    grid-template-columns: repeat(7, 1fr);
    text-align: center;
  }
}
