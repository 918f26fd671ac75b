@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --font: Inter, Roboto, system-ui, sans-serif;
  --status-bar-height: 44px;
  --home-indicator-height: 28px;
  --page: light-dark(#e4e9f2, #0a0d14);
  --background: light-dark(#f4f6fa, #11141d);
  --card: light-dark(#ffffff, #1a202c);
  --surface: light-dark(#edf1f7, #262d3b);
  --border: light-dark(#e1e7ef, #2f3541);
  --text: light-dark(#16202f, #e7ebef);
  --muted: light-dark(#55637a, #a3aebd);
  --primary: light-dark(#2463eb, #6aa5fb);
  --on-primary: light-dark(#ffffff, #0b1220);
  --tint: light-dark(#e4ecfe, #1b2c4e);
  --on-tint: light-dark(#1d4fd7, #9cc2fd);
  --success: light-dark(#15703a, #6fd898);
  --success-tint: light-dark(#def5e6, #13321f);
  --error: light-dark(#b91f1f, #f79a9a);
  --error-tint: light-dark(#fde7e7, #3d1919);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font-family: var(--font);
}

.icon {
  font: 1.25em/1 MaterialDesignIcons;
}
