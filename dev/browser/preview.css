@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'Fraunces-ExtraBold';
  src: url('../../assets/fonts/Fraunces-ExtraBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}

/* Each font file is one weight, as on the phone. */
body {
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* Text without a bundled font is Japanese, Chinese or Korean, set in the phone's system font. */
#phone :is([dir='auto'], input):not([style*='font-family']) {
  font-family: var(--system-font, sans-serif);
}

html:lang(ja) {
  --system-font: 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
}

html:lang(zh) {
  --system-font: 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
}

/* `lineBreakStrategyIOS` keeps Korean words whole. */
html:lang(ko) {
  --system-font: 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif;
  word-break: keep-all;
}

/* The transform makes the frame the containing block of fixed elements. */
#phone {
  display: flex;
  height: 100%;
  overflow: clip;
  transform: translateZ(0);
}

/* A covered screen keeps its layout, as on a phone. Without one, FlashList measures every row as
   zero and mounts them all. */
#phone [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#dev-panel {
  display: none;
}

@media (min-width: 700px) {
  body {
    display: flex;
    align-items: safe center;
    justify-content: center;
    gap: 32px;
    background: #e9e1d6;
  }

  #phone {
    flex: none;
    width: 390px;
    height: 844px;
    margin: 16px 0;
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #211813,
      0 24px 60px rgb(33 24 19 / 35%);
  }

  /* The camera cutout and the home indicator. */
  #phone::before,
  #phone::after {
    content: '';
    position: absolute;
    left: 50%;
    z-index: 1;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  #phone::before {
    top: 10px;
    width: 112px;
    height: 30px;
    background: #000;
  }

  #phone::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8a8078;
  }

  /*
   * react-native-safe-area-context reads the window's insets from this element's padding,
   * then subtracts the space around the frame.
   */
  body > div[style*='safe-area-inset'] {
    padding-top: calc(47px + max(16px, 50vh - 422px)) !important;
    padding-bottom: calc(34px + max(0px, 50vh - 422px)) !important;
  }

  #dev-panel {
    display: block;
    flex: 0 1 320px;
    max-height: 844px;
    overflow-y: auto;
  }
}
