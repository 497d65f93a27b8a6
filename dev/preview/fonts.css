@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  src: url('../../assets/fonts/BarlowSemiCondensed-Bold.ttf');
}
