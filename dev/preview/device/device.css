[data-role='device'],
[data-role='device'] body,
[data-role='device'] #root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

[data-role='device'] #root {
  display: flex;
}

[data-role='device'] body {
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  text-rendering: geometricPrecision;
  user-select: none;
}

[data-role='device'] * {
  outline: none;
  scrollbar-width: none;
}

/* A native multiline input grows with its text, and no native input has a minimum width. */
[data-role='device'] textarea {
  field-sizing: content;
}

:where([data-role='device']) input {
  min-width: 0;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
[data-role='device'] body > div[style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
}

/* A covered native screen keeps its layout. Without one, a list measures every row as 0 and mounts them all. */
[data-role='device'] [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
