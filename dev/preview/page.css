/* The fonts that the native projects register under the same family names. */
@font-face {
  font-family: 'Roboto-Regular';
  src: url('../../App/Assets/Fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'Roboto-Medium';
  src: url('../../App/Assets/Fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-Bold';
  src: url('../../App/Assets/Fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no layout space. */
.phone-screen * {
  scrollbar-width: none;
}

/* The app's text fields draw their own focus state. */
.phone-screen :is(input, textarea) {
  outline: none;
}

/* On a phone, text can shrink below its longest word, which then breaks. */
[dir='auto'] {
  min-width: 0;
}
