html {
  background: #070b1f;
  color-scheme: dark;
}
/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
.dev-announcements {
  position: fixed;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.dev-stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 36px;
  background: radial-gradient(circle at 35% 40%, var(--chip), var(--ground) 70%);
}
.dev-stage iframe {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #02040d;
  border-radius: 40px;
  box-shadow:
    0 0 0 1.5px var(--track),
    0 30px 80px #0009;
}
.dev-panel {
  box-sizing: border-box;
  width: min(460px, 100vw - 32px);
  max-height: 100vh;
  overflow-y: auto;
  padding: 16px;
  color: var(--secondary);
  font:
    13px/18px Figtree_500Medium,
    sans-serif;
}
/* A fixed height, so that a row that appears moves no control above it. */
.dev-stage .dev-panel {
  width: min(460px, 100vw - 460px);
  height: min(864px, 100vh);
}
.dev-panel h1,
.dev-panel h2 {
  margin: 0;
  font-family: Figtree_700Bold, sans-serif;
  font-weight: normal;
}
.dev-panel h1 {
  color: var(--primary);
  font-size: 22px;
  line-height: 28px;
}
.dev-panel h2 {
  margin-top: 16px;
  color: var(--accent);
  font-size: 15px;
}
.dev-row {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.dev-row > span {
  flex: none;
  width: 84px;
  padding-top: 6px;
}
.dev-row > div {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 6px;
  min-width: 0;
}
.dev-panel :is(button, select, a) {
  max-width: 100%;
  padding: 6px 12px;
  border: 0;
  border-radius: 15px;
  background: var(--line);
  color: var(--primary);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.dev-panel select {
  max-width: 150px;
}
.dev-row p {
  margin: 6px 0;
}
.dev-panel button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--accent-ink);
}
.dev-panel :disabled {
  opacity: 0.4;
  cursor: default;
}
.dev-drawer {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10;
  display: flex;
  align-items: center;
  pointer-events: none;
}
.dev-drawer > * {
  pointer-events: auto;
}
.dev-drawer .dev-panel {
  height: 100%;
  background: var(--raised);
}
/* Narrower than the page margin, so that it covers no control. */
.dev-handle {
  width: 10px;
  height: 72px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: var(--track);
  cursor: pointer;
}

/* On a phone a covered screen keeps its layout. Without one, a virtualised list mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}
