* {
  scrollbar-width: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #cbd5e1;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    box-shadow: 0 24px 60px rgb(12 35 64 / 30%);
    /* Makes sheets and dialogs, which are position: fixed, stay inside the frame. */
    transform: translateZ(0);
  }
}
