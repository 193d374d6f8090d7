@font-face {
  font-family: SourceSans3-Regular;
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}

@font-face {
  font-family: SourceSans3-Semibold;
  src: url('../../assets/fonts/SourceSans3-Semibold.ttf');
}

@font-face {
  font-family: SourceSans3-Bold;
  src: url('../../assets/fonts/SourceSans3-Bold.ttf');
}

html {
  color-scheme: light dark;
  font:
    17px/1.35 SourceSans3-Regular,
    sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
.phone * {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*) for its frame, so whatever asks for them gets the frame's. */
.framed [style*='env(safe-area-inset-top)'] {
  padding-block: 44px 24px !important;
}

.other-tab {
  margin: auto;
  max-width: 18em;
  text-align: center;
}
