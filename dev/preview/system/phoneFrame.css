.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 56px);
  border-radius: 44px;
  overflow: hidden;
  background: var(--background);
  box-shadow:
    0 0 0 9px #10141c,
    0 0 0 10px #3b4353,
    0 30px 60px rgb(16 24 40 / 30%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 26px;
  font-size: 14px;
  font-weight: 600;
}

.status-bar > * {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 32px;
}

.status-bar > button:first-child {
  padding: 0;
  border: 0;
  background: none;
}

.home-indicator {
  position: absolute;
  inset: auto 0 7px;
  width: 120px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: var(--text);
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 28px;
  padding: 96px 12px 48px;
  overflow-y: auto;
  background: linear-gradient(
    170deg,
    light-dark(#c4d7fb, #16264a),
    light-dark(#d9f0f4, #0f2a31)
  );
}

.home-screen time {
  font-size: 64px;
  font-weight: 600;
  letter-spacing: -2px;
  line-height: 1;
  text-align: center;
}

.app-icon {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto auto 0;
  border: 0;
  background: none;
  font-weight: 600;
}

.app-icon img {
  width: 64px;
}

@media (width < 840px) {
  .phone {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}
