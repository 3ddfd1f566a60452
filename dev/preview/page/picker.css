.picker-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  background: #0008;
}

.picker {
  display: grid;
  width: 100%;
  max-height: 85%;
  gap: 16px;
  padding: 20px 16px 36px;
  overflow-y: auto;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  font-size: 15px;
}

.picker header {
  display: flex;
  align-items: center;
  gap: 8px;
}

.picker h3 {
  margin: 0 auto 0 4px;
  font-size: 20px;
}

.picker .button {
  height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  line-height: 44px;
}

.picker-pictures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}

.picker-pictures img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 14px;
  object-fit: cover;
}

.picker-pictures [aria-pressed='true'] img {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.picker-files {
  display: grid;
  gap: 1px;
  overflow: clip;
  border-radius: 20px;
}

.picker-files button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px;
  background: var(--control);
  overflow-wrap: anywhere;
  text-align: left;
}

.picker-files small {
  color: var(--text-muted);
  white-space: nowrap;
}

.picker-browse input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.picker-browse:has(:focus-visible) {
  outline: auto;
}
