.workbench {
  --stage: light-dark(#e7e6e2, #0b0c0e);
  --surface: light-dark(#ffffff, #1d1f24);
  --surface-muted: light-dark(#f5f5f3, #2a2d33);
  --divider: light-dark(#e2e1dd, #30333a);
  --outline: light-dark(#85847f, #7c808a);
  --text: light-dark(#15161a, #f2f2f0);
  --text-secondary: light-dark(#5d5f66, #a6a9b1);
  --primary: #f8b132;
  --primary-background: light-dark(#fef5e3, #33290f);

  display: flex;
  flex: 1;
  min-width: 0;
  color-scheme: light dark;
  background: var(--stage);
  color: var(--text);
  font:
    14px/20px Roboto-Regular,
    sans-serif;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 32px;
}

.phone {
  position: relative;
  max-width: 100%;
  max-height: 100%;
  overflow: hidden;
  border-radius: 22px;
  background: #15161a;
  box-shadow:
    0 0 0 11px #15161a,
    0 0 0 13px #4a4d55,
    0 24px 56px 8px rgb(0 0 0 / 28%);

  &.portrait {
    width: 390px;
    height: 844px;
  }
  &.landscape {
    width: 844px;
    height: 390px;
  }

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  background: rgb(21 22 26 / 92%);
  color: #f2f2f0;
  font-size: 17px;
}

/* A window that is narrowed after loading keeps its frame, and with it the session. */
@media (width < 900px) {
  .panel {
    display: none;
  }
  .stage {
    padding: 0;
  }
  .phone:is(.portrait, .landscape) {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
}

.panel {
  box-sizing: border-box;
  width: clamp(384px, 36vw, 500px);
  overflow-y: auto;
  padding: 20px 24px;
  border-left: 1px solid var(--divider);
  background: var(--surface);

  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  img {
    width: 44px;
    border-radius: 10px;
  }
  p {
    margin: 0;
    color: var(--text-secondary);
  }

  :is(h1, h2, h3, strong) {
    margin: 0;
    font-family: Roboto-Medium, sans-serif;
    font-weight: normal;
  }
  h1 {
    font-size: 18px;
    line-height: 24px;
  }
  h2 {
    margin: 20px 0 4px;
    font-size: 16px;
  }
  h3 {
    margin: 16px 0 2px;
    color: var(--text-secondary);
    font-size: 13px;
  }
}

.control-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  column-gap: 24px;
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  height: 38px;
  border-bottom: 1px solid var(--divider);
  white-space: nowrap;
  cursor: pointer;

  select {
    width: 124px;
    min-width: 0;
    padding: 4px 2px 4px 4px;
    border: 1px solid var(--divider);
    border-radius: 6px;
    background: var(--surface-muted);
    color: inherit;
    font: inherit;
    font-size: 13px;
  }

  /* The first option of each list is the normal state. */
  select:has(option:checked:not(:first-child)) {
    border-color: var(--primary);
    background: var(--primary-background);
  }

  input {
    width: 36px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    appearance: none;
    background: radial-gradient(circle, #ffffff 7px, transparent 8px) left / 20px 20px no-repeat
      var(--outline);
    cursor: inherit;
    transition: background 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}

.monitor-options {
  display: flex;
  gap: 8px;
  margin: 8px 0 4px;

  label {
    position: relative;
    display: grid;
    flex: 1;
    align-content: start;
    padding: 8px 10px;
    border: 1px solid var(--divider);
    border-radius: 8px;

    &:has(:checked) {
      border-color: var(--primary);
      background: var(--primary-background);
    }
  }

  input {
    position: absolute;
    inset: 0;
    margin: 0;
    appearance: none;
    cursor: pointer;
  }
  strong {
    white-space: nowrap;
  }
  small {
    color: var(--text-secondary);
    font-size: 12px;
  }
}
