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
