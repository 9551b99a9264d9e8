/* React Native's defaults. :where() has no weight, so that any style overrides them. */
:where(.view, .text) {
  box-sizing: border-box;
  flex-shrink: 0;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.view) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  align-content: flex-start;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
