.workbench {
  --action: light-dark(#0a6fae, #3fb9f2);
  --on-action: light-dark(#fff, #06283d);
  --card: light-dark(#fff, #12232f);
  --well: light-dark(#eaf4fa, #08131b);
  --hairline: light-dark(#d5e2ea, #233947);
  --edge: light-dark(#7c93a3, #5b7485);
  --text: light-dark(#06283d, #f2f8fb);
  --quiet: light-dark(#51687a, #9db2c2);

  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  background: linear-gradient(var(--well), light-dark(#bfe3f6, #0b3550));
  color: var(--text);
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  width: 380px;
  height: min(864px, 100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
  font-size: 16px;

  @media (width < 820px) {
    display: none;
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;

    img {
      width: 52px;
    }
  }

  h1 {
    margin: 0;
    font: 30px/1.1 SourceSans3-Bold;
  }

  h2 {
    margin: 0 0 4px;
    color: var(--action);
    font: 18px SourceSans3-Semibold;
  }

  p,
  time {
    margin: 0;
    color: var(--quiet);
    font-size: 15px;
  }

  section {
    padding: 12px 16px;
    border-radius: 14px;
    background: var(--card);
  }

  button {
    min-height: 40px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    background: var(--well);
    color: var(--action);
    font: 16px SourceSans3-Semibold;
    cursor: pointer;

    &.primary {
      background: var(--action);
      color: var(--on-action);
    }

    &.code {
      min-height: 32px;
      font-size: 18px;
      letter-spacing: 1px;
    }

    &:active,
    &:disabled {
      opacity: 0.6;
    }
  }
}

.actions {
  display: flex;
  gap: 8px;
  margin-block: 8px;

  button {
    flex: auto;
  }
}

.row {
  display: flex;
  min-height: 42px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  white-space: nowrap;

  & + & {
    border-top: 1px solid var(--hairline);
  }

  span {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

input[role='switch'] {
  width: 44px;
  height: 26px;
  margin: 0;
  appearance: none;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left /
    26px no-repeat var(--edge);
  cursor: pointer;
  transition: background 0.15s;

  &:checked {
    background-color: var(--action);
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--well);

  label {
    position: relative;
    width: 72px;
    border-radius: 8px;
    font: 14px/28px SourceSans3-Semibold;
    text-align: center;
    text-transform: capitalize;

    &:has(:checked) {
      background: var(--action);
      color: var(--on-action);
    }
  }

  input {
    position: absolute;
    inset: 0;
    margin: 0;
    appearance: none;
    border-radius: inherit;
    cursor: pointer;
  }
}
