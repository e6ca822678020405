button {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  text-align: start;
  user-select: none;
  touch-action: manipulation;
}

button:focus-visible {
  outline-offset: 3px;
}

button:active {
  box-shadow: inset 0 0 0 100vmax #80808055;
}

/* A View is a layer of its own, and each layer slows every tap on the page. */
button div[class]:not([role='progressbar'] *) {
  position: static;
  z-index: auto;
}
