[data-role='page'] body {
  --page: light-dark(#d9d5ca, #272d2b);
  --surface: light-dark(#f7f4ee, #343c39);
  --control: light-dark(#ffffff, #46504c);
  --border: light-dark(#c6c1b3, #46504c);
  --text: light-dark(#1e2523, #eef1ec);
  --text-muted: light-dark(#4d5652, #b4beb9);
  --primary: light-dark(#0e6b60, #63c9b7);
  --on-primary: light-dark(#ffffff, #06211d);
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    500 12px -apple-system,
    sans-serif;
  text-rendering: geometricPrecision;
}

:where(.page) * {
  box-sizing: border-box;
  margin: 0;
}

:where(.page) :is(button, select, summary) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  list-style: none;
  cursor: pointer;
}

.page-message {
  display: grid;
  min-height: 100dvh;
  place-content: center;
  justify-items: center;
  font-size: 15px;
  white-space: pre-wrap;
}

.page-header,
.page-header h1,
.page-controls,
.device-controls,
.field,
.toggle {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.page-header {
  justify-content: space-between;
  gap: 24px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--border);
}

.page-header h1 {
  font-size: 17px;
}

.page-header small {
  color: var(--text-muted);
  font-size: inherit;
  font-weight: 400;
}

.page-controls {
  flex-wrap: wrap;
  gap: 8px 14px;
}

.device-controls {
  position: relative;
  flex-wrap: wrap;
  gap: 6px 8px;
}

.device-controls h2 {
  margin-right: auto;
  font-size: 13px;
}

.field {
  justify-content: space-between;
  color: var(--text-muted);
}

.button,
.field select {
  height: 28px;
  padding: 0 9px;
  border-radius: 14px;
  background: var(--control);
  color: var(--text);
  line-height: 28px;
  text-align: center;
  cursor: pointer;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button:is(:active, :disabled) {
  opacity: 0.5;
}

.toggle {
  gap: 4px;
  cursor: pointer;
}

.toggle input {
  width: 14px;
  height: 14px;
  accent-color: var(--primary);
}

.menu {
  position: absolute;
  z-index: 2;
  top: calc(100% + 6px);
  right: 0;
  display: grid;
  gap: 12px;
  padding: 14px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 8px 32px #0004;
  color: var(--text);
}
