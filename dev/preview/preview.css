@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/*
 * A covered screen keeps its size, as it does on a device. With `display: none`, a FlashList
 * would measure its rows at height 0 and then render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
