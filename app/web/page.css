@font-face {
  font-family: 'Poppins-Regular';
  src: url('../assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('../assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('../assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Regular';
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #80808026;
  font-synthesis: none;
}

/* A phone-wide column on a wide screen. */
#root {
  display: flex;
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
  box-shadow: 0 0 0 1px #80808040;
}

/* A field draws its own focus ring, around its icon too. */
input:not([type^='date']),
textarea {
  outline: none;
}
