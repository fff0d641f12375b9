@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: bold;
  src: url('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
}

/* The scrollbar's track is the margin on the right. The body is hidden until the app has sent its colours. */
body {
  position: fixed;
  inset: 4px 0 4px 16px;
  margin: 0;
  overflow: hidden;
  visibility: hidden;
  touch-action: none;
  font-variant-ligatures: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

.xterm .xterm-viewport {
  background-color: transparent;
  overflow: hidden;
}

/* A touch sends no further events once its target is removed, and each render replaces the rows' elements. */
.xterm-rows {
  pointer-events: none;
}
