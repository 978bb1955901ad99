@font-face {
  font-family: 'Comfortaa-Bold';
  font-weight: 100 900;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}

/* "Segoe UI" is the first name in react-native-web's system font stack that a page can define. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

body {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
}
