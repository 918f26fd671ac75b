body {
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no scrollbars, and one system font. */
body * {
  scrollbar-width: none;
}

body :not(.icon, [style*='MaterialDesignIcons']) {
  font-family: var(--font) !important;
}

/* The safe-area library measures an element padded with env(safe-area-inset-*), which is 0 in a frame. */
body.framed > [style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-indicator-height) !important;
}

.map-stand-in {
  position: absolute;
  width: 100%;
  height: 100%;
}
