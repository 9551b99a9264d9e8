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

:where(.touchable) {
  align-items: stretch;
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

/* Inside the control, where no card or row clips it. */
.touchable:focus-visible {
  outline-offset: -3px;
}

.dimmed:active {
  opacity: 0.55;
}

.shaded:active {
  background-color: #8888;
}

.touchable:disabled {
  cursor: default;
  opacity: 0.4;
}

.swipe-area {
  flex: 1;
}

.swipe-area .touchable {
  touch-action: pan-y pinch-zoom;
}
