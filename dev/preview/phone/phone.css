:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* The smallest phones have neither a notch nor a home indicator. */
@media (max-width: 340px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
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

/* A phone draws neither scroll bars that take space nor rings on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A desktop browser has no insets: give them to the element that measures them. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #1d2330;
  pointer-events: none;
}

@media (prefers-color-scheme: dark) {
  .system-bars {
    color: #f2f4f8;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 3px;
  height: var(--inset-top);
  padding: 0 28px;
  font: 14px Inter-SemiBold;
}

.status-bar > :first-child {
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
