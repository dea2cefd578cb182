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
  grid-template-rows: 6px max-content 6px;
  overflow: auto scroll;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  scrollbar-color: rgb(128 128 128 / 60%) transparent;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}

.thumbnails {
  position: fixed;
  inset: 0 auto 0 0;
  display: none;
  width: 136px;
  overflow: hidden auto;
  scrollbar-width: thin;
  scrollbar-color: rgb(128 128 128 / 60%) transparent;
}

@media (min-width: 700px) and (min-height: 400px) {
  .thumbnails {
    display: block;
  }

  .thumbnails + .scroller {
    left: 136px;
  }
}

.thumbnails button {
  position: absolute;
  left: 10px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 112px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  font:
    12px system-ui,
    sans-serif;
  outline-offset: -2px;
  cursor: pointer;
}

.thumbnails button:hover {
  background: rgb(128 128 128 / 12%);
}

.thumbnails button[aria-current='true'] {
  background: rgb(128 128 128 / 24%);
  font-weight: bold;
}

.thumbnails button:not(:has(canvas))::before {
  content: '';
  width: 93px;
  height: 120px;
  background: rgb(128 128 128 / 18%);
}

.thumbnails canvas {
  position: static;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}

.column {
  position: relative;
  grid-area: 2 / 2;
}

.page {
  position: absolute;
  width: 100%;
  overflow: clip;
  container-type: size;
  background: white;
  color-scheme: only light;
  box-shadow: 0 1px 6px rgb(0 0 0 / 16%);
}

/* A page that is still being drawn must not pass for an empty one. */
.page:not(:has(.whole, p)) {
  background: rgb(128 128 128 / 18%);
  box-shadow: none;
}

.page:not(:has(.whole, p))::before {
  content: '';
  position: absolute;
  inset: 0;
  width: 28px;
  height: 28px;
  margin: auto;
  border: 3px solid gray;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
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

/* pdf.js measures text on this one, which is black. */
.hiddenCanvasElement {
  display: none;
}

.detail {
  z-index: 1;
}

.link {
  position: absolute;
  z-index: 3;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.link:active {
  background: rgb(0 105 180 / 20%);
}

.boxes {
  position: absolute;
  z-index: 4;
  width: 100cqw;
  height: 100cqh;
  transform-origin: 0 0;
  pointer-events: none;
}

.boxes:is([data-main-rotation='90'], [data-main-rotation='270']) {
  width: 100cqh;
  height: 100cqw;
}

/* It has no ground, so that the page reads through it. */
.box {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: stretch;
  justify-content: center;
  box-sizing: border-box;
  container-type: size;
  padding: 0;
  border: 1.5px dashed;
  border-radius: 6px;
  background: none;
  font-family: system-ui, sans-serif;
  text-align: start;
  user-select: none;
}

.box > :is(b, small) {
  padding: 0 5cqw;
  overflow: hidden;
  font-size: min(30cqh, 7.2cqw, 18px);
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A box for one line of text has room for its title alone. */
@container (aspect-ratio > 6) {
  .box > b {
    padding: 0 3px;
    font-size: min(90cqh, 14px);
    line-height: 1.1;
  }

  .box > small {
    display: none;
  }
}

button.box {
  cursor: move;
  pointer-events: auto;
  touch-action: none;
}

/* A thumb can take hold of the smallest box. */
button.box::before {
  content: '';
  position: absolute;
  inset: min(0px, 50% - 22px);
}

.box[aria-pressed='true'] {
  z-index: 1;
  border-style: solid;
  background: color-mix(in srgb, currentColor 9%, transparent);
}

[aria-pressed='true'] > .handle {
  position: absolute;
  right: -9px;
  bottom: -9px;
  width: 14px;
  height: 14px;
  border: 2px solid white;
  border-radius: 50%;
  background: currentColor;
  cursor: nwse-resize;
}

/* Most of the handle's target lies outside the box, which a thumb must still be able to move. */
[aria-pressed='true'] > .handle::before {
  content: '';
  position: absolute;
  inset: -6px -24px -24px -6px;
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

.textLayer mark {
  position: static;
  color: transparent;
  background: rgb(255 200 0 / 40%);
}

.textLayer mark.current {
  background: rgb(255 120 0 / 35%);
  outline: 0.15em solid rgb(220 80 0);
}

.textLayer ::selection {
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
