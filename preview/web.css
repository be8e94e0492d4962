@font-face {
  font-family: PretendardStd-Regular;
  src: url('../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../src/assets/fonts/PretendardStd-Bold.otf');
}

/* A focused field shows its own blue underline. */
input[dir],
textarea[dir] {
  outline: none;
}

/* On iOS a multiline field grows with its text. */
textarea[dir] {
  field-sizing: content;
}
