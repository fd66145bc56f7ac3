@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

html,
body {
  height: 100%;
  overflow: hidden;
  background: #d9ddd5;
  color-scheme: light dark;
}

#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone draws neither a focus outline in a text field nor a permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

#banners {
  position: fixed;
  z-index: 10000;
  top: 8px;
  right: 8px;
  display: grid;
  gap: 8px;
  width: min(340px, 100vw - 16px);
  pointer-events: none;
}

#banners > * {
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #26292c;
  color: #fff;
  font:
    14px/20px system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  box-shadow: 0 8px 24px #0005;
}

#banners > button {
  pointer-events: auto;
}

/* Posting pairings texts every player at once. */
#banners > :nth-last-child(n + 4) {
  display: none;
}
