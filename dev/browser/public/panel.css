#panel {
  --brand: light-dark(#176ec4, #5ea6ec);
  --surface: light-dark(#ffffff, #1e1e1e);
  color: light-dark(#333333, #ffffff);
  font:
    14px/20px Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    font:
      18px/26px Inter-Bold,
      sans-serif;
  }
  h3,
  summary {
    margin: 0;
    font:
      14px/20px Inter-SemiBold,
      sans-serif;
  }
  p {
    margin: 0;
    color: light-dark(#5c5c5c, #b0b0b0);
    font-size: 13px;
  }
  ul {
    max-height: 260px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
  }
  section {
    margin-top: 12px;
    padding: 16px;
    border-radius: 12px;
    background: var(--surface);
  }
  button,
  select {
    flex: none;
    height: 32px;
    padding: 0 12px;
    border: 1px solid light-dark(#8292a3, #767676);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  select {
    width: 150px;
  }
  button {
    color: var(--brand);
  }
  button,
  summary {
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    background: var(--brand);
    color: var(--surface);
  }
  .row,
  .buttons {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    margin-top: 8px;
  }
  .buttons button {
    flex: 1;
  }
  .calls {
    margin-top: 8px;
  }
  .calls label {
    display: flex;
    align-items: center;
    gap: 2px;
    min-height: 24px;
  }
}
