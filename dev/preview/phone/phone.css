html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The element with which react-native-safe-area-context measures the browser's insets. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  /* White content comes out dark on a light screen and light on a dark one. */
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding: 0 26px 0 32px;
  display: flex;
  align-items: center;
  gap: 6px;
  color: white;
  font-size: 15px;
  font-weight: 600;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
