/* The app's own font files, so that the page looks the same on every machine. */
@font-face {
  font-family: Pretendard;
  src: url('../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: bold;
  src: url('../src/assets/fonts/PretendardStd-Bold.otf');
}

body {
  margin: 0;
  background: #e5e7eb;
  font:
    14px/1.4 Pretendard,
    sans-serif;
  color: #1a1a1a;
}

/* Sheets are appended to the body, so they are fitted to the same frame. */
#phone,
#overlay,
body > div {
  position: fixed;
  top: 24px;
  left: 24px;
  width: 390px;
  height: min(844px, 100vh - 48px);
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 20px;
  transform: translateZ(0);
}
body > div:empty,
body:has(.lock-screen) > div {
  display: none;
}
#phone {
  background: #1a1a1a;
  box-shadow: 0 0 0 8px #1a1a1a;
}
#overlay {
  z-index: 1;
  pointer-events: none;
}
/* Out of reach of the keyboard too. */
body:has(.lock-screen) #phone > * {
  visibility: hidden;
}

#toolbar,
#panel {
  box-sizing: border-box;
  max-width: 860px;
  margin-left: 438px;
  padding: 8px 24px 0 8px;
}
#toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}
#toolbar h1 {
  width: 100%;
  margin: 4px 0 0;
  font-size: 20px;
}
#toolbar button {
  width: 150px;
  height: 36px;
  border: 0;
  border-radius: 8px;
  background: #1a1a1a;
  color: #fff;
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}
#toolbar nav {
  display: none;
}

/* With no room beside the phone, the panel goes under it and the toolbar stays in view. */
@media (max-width: 799px) {
  html {
    --toolbar-height: 68px;
    scroll-padding-top: var(--toolbar-height);
  }
  #phone,
  #overlay,
  body > div {
    position: absolute;
    inset: var(--toolbar-height) 0 auto;
    width: min(430px, 100%);
    height: calc(100svh - var(--toolbar-height));
    margin: auto;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    margin: 100svh 0 0;
    padding: 8px;
  }
  #toolbar {
    position: fixed;
    inset: 0 0 auto;
    z-index: 2;
    height: var(--toolbar-height);
    margin: 0;
    padding: 4px 8px;
    background: #e5e7eb;
  }
  #toolbar h1 {
    display: none;
  }
  #toolbar nav {
    display: flex;
    margin-left: auto;
  }
  #toolbar a {
    padding: 8px;
    color: inherit;
  }
  #toolbar output {
    width: 100%;
  }
}
