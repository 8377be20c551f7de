html,
body,
#root {
  height: 100%;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  overflow: hidden;
}

#control-panel {
  display: none;
}

/* A phone draws no focus ring or scroll bar; the app draws its own focus state. */
input {
  outline: none;
}

div {
  scrollbar-width: none;
}

/* In a wide window the body is the phone. Its transform confines fixed-position dialogs to it. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: #c9ccd7;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 44px;
    box-shadow: 0 24px 60px #1a1c2b40;
    transform: translateX(-186px);
  }

  body > div > div,
  #root {
    clip-path: inset(0 round 44px);
  }

  #control-panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 32px);
    display: block;
    width: 340px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
