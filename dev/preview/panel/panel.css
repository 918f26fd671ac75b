* {
  box-sizing: border-box;
}

body {
  background: var(--page);
  color: var(--text);
  font-size: 14px;
  line-height: 1.4;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 32px;
}

h1,
h2,
p,
ol,
ul {
  margin: 0;
  padding: 0;
}

.panel {
  display: flex;
  flex: 0 1 720px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  height: min(864px, 100dvh - 36px);
  container-type: inline-size;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel-header img {
  width: 44px;
}

.panel-header div {
  flex: 1;
}

.panel-header h1 {
  font-size: 22px;
  line-height: 1.2;
}

.panel-header p,
.hint {
  color: var(--muted);
  font-size: 13px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.panel-error {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--error-tint);
  color: var(--error);
}

.guide,
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.guide ol {
  display: grid;
  gap: 10px;
  list-style: none;
}

.guide li,
.guide-signed-in {
  display: flex;
  align-items: center;
  gap: 8px 12px;
}

.guide li {
  flex-wrap: wrap;
  counter-increment: step;
}

.guide li::before {
  content: counter(step);
  width: 26px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  line-height: 26px;
  text-align: center;
}

.guide li p {
  flex: 1 1 200px;
  font-size: 15px;
  font-weight: 600;
}

.guide li > :last-child {
  width: 196px;
  min-height: 40px;
  font-size: 15px;
}

.guide-waiting {
  display: grid;
  place-items: center;
  border: 1px dashed var(--muted);
  border-radius: 10px;
  color: var(--muted);
}

.guide-signed-in .icon {
  color: var(--success);
  zoom: 1.6;
}

.tabs {
  display: flex;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

.tabs button {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--muted);
  font-weight: 600;
}

.tabs [aria-selected='true'] {
  background: var(--tint);
  color: var(--on-tint);
}

.tab-panel {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-content: start;
  gap: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.card-wide {
  grid-column: 1 / -1;
}

.card h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 2px;
  font-size: 15px;
}

.card h2 .icon {
  color: var(--primary);
}

@container (width < 620px) {
  .card {
    grid-column: 1 / -1;
  }

  .tabs .icon {
    display: none;
  }
}

@media (width >= 840px) {
  #root .narrow-only {
    display: none;
  }
}

@media (width < 840px) {
  #root {
    padding: 0;
  }

  .panel {
    position: fixed;
    inset: 0;
    z-index: 10001;
    display: none;
    height: auto;
    padding: 16px;
    overflow-y: auto;
    background: var(--page);
  }

  .panel-open {
    display: flex;
  }

  .panel-header p {
    display: none;
  }

  .tab-panel {
    overflow: visible;
  }
}
