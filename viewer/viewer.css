body {
  margin: 0;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: none;
}

.scroller {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template-columns: minmax(16px, 1fr) auto minmax(16px, 1fr);
  /* The last row lets the end of the document clear the app's page indicator. */
  grid-template-rows: 6px max-content 96px;
  overflow: auto scroll;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  scrollbar-color: rgb(128 128 128 / 60%) transparent;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}

.column {
  position: relative;
  grid-area: 2 / 2;
}

.page {
  position: absolute;
  width: 100%;
  overflow: clip;
  background: white;
  color-scheme: only light;
  box-shadow: 0 1px 6px rgb(0 0 0 / 16%);
}

.page > p {
  margin: 96px 24px;
  color: black;
  font: 16px/1.5 sans-serif;
  text-align: center;
}

canvas {
  position: absolute;
  pointer-events: none;
}

.detail {
  z-index: 1;
}

/* pdf.js places each run of text and sets the variables that are read below. */
.text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  z-index: 2;
}

.text,
.text * {
  position: absolute;
  transform-origin: 0 0;
}

.textLayer {
  color: transparent;
  line-height: 1;
  white-space: pre;
  forced-color-adjust: none;
}

.textLayer span {
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size)));
  cursor: text;
}

.textLayer span::selection {
  color: transparent;
  background: rgb(0 105 180 / 30%);
}

.textLayer br::selection {
  background: transparent;
}

[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
