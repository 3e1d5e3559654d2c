/*
 * One family for each weight, as on the phones. The weight range prevents synthetic bold.
 * The WOFF2 files are Latin, Greek and Cyrillic subsets of src/assets/fonts.
 */
@font-face {
  font-family: 'Inter-Regular';
  src: url('./fonts/Inter-Regular.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('./fonts/Inter-Medium.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('./fonts/Inter-SemiBold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('./fonts/Inter-Bold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Feather';
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf') format('truetype');
  font-display: block;
}
