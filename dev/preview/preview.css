@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Phones have no focus ring or scroll bar gutter, and position glyphs without hinting. */
#root :is(input, textarea) {
  outline: none;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

#controls {
  display: none;
}

@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    background: #ddd6ca;
  }

  /* The transform makes the body contain the app's fixed-position sheets. */
  body {
    width: 390px;
    height: min(844px, 96vh);
    transform: translateX(-150px);
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }

  #controls {
    display: grid;
    gap: 14px;
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    width: 268px;
    font: 14px 'PlusJakartaSans-Medium';
    color: #1e1a16;
  }

  #controls :is(select, button) {
    display: block;
    width: 100%;
    margin-top: 4px;
    padding: 6px;
    font: inherit;
  }

  #controls output {
    max-height: 280px;
    overflow: auto;
    white-space: pre-wrap;
  }
}
