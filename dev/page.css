@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#dfe4e1, #050807);
  color: light-dark(#17201d, #e4ebe8);
  font:
    14px/1.45 Roboto,
    sans-serif;
}

svg text {
  font-family: Roboto, sans-serif;
}

#app {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/*
 * On a phone, a covered screen keeps its layout. React Navigation's web stack sets `display: none`,
 * where FlashList measures every row as 0 high and then renders the whole list.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

@media (min-width: 780px) {
  #app {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    outline: 1px solid light-dark(#c5ceca, #2f3a36);
  }

  #panel {
    display: block;
    width: 320px;
    max-height: 100dvh;
    overflow-y: auto;
  }
}

#panel h2 {
  margin: 24px 0 4px;
  font-size: 16px;
}

#panel p {
  margin: 0 0 12px;
}

#panel .action {
  min-height: 40px;
  margin-right: 8px;
  padding: 0 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#0b6b5b, #7ad7c1);
  color: light-dark(#fff, #00332a);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
