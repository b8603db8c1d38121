/* build/fonts.mts writes the small fonts. A whole Poppins is fetched only for Devanagari. */
@font-face {
  font-family: 'Poppins-Regular';
  src: url('./small.generated.fonts/Poppins-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Regular';
  src: url('../assets/fonts/Poppins-Regular.ttf');
  unicode-range: U+900-97F;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('./small.generated.fonts/Poppins-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('../assets/fonts/Poppins-Medium.ttf');
  unicode-range: U+900-97F;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('./small.generated.fonts/Poppins-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
  unicode-range: U+900-97F;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('./small.generated.fonts/Poppins-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('../assets/fonts/Poppins-Bold.ttf');
  unicode-range: U+900-97F;
  font-display: swap;
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('./small.generated.fonts/FontAwesome6_Solid.woff2');
}
@font-face {
  font-family: 'FontAwesome6Free-Regular';
  src: url('./small.generated.fonts/FontAwesome6_Regular.woff2');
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
