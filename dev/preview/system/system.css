.system-overlay {
  position: absolute;
  inset: 0;
  /* Above the modals of react-native-web. */
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 56px 12px 32px;
  overflow-y: auto;
  background: rgb(8 12 22 / 55%);
  color: #fff;
  text-align: center;
}

.system-overlay-centered {
  align-items: center;
  justify-content: center;
}

.system-shade {
  background: rgb(14 20 36 / 88%);
}

.system-prompt {
  display: grid;
  gap: 6px;
  width: 240px;
  padding: 24px 20px 20px;
  border-radius: 26px;
  background: var(--card);
  color: var(--text);
}

.system-prompt .icon {
  color: var(--primary);
  zoom: 1.5;
}

.system-prompt p {
  margin: 6px 0 14px;
  font-size: 17px;
  font-weight: 600;
}

.system-prompt button,
.system-pill {
  min-height: 46px;
  padding: 0 20px;
  border: 0;
  border-radius: 14px;
  background: var(--tint);
  color: var(--on-tint);
  font: 600 15px var(--font);
  cursor: pointer;
}

.system-pill {
  flex: none;
  align-self: center;
  margin-top: auto;
  border-radius: 23px;
}

.system-notifications {
  display: grid;
  gap: 8px;
}

.system-notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
  color: var(--text);
  font: 14px/1.35 var(--font);
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.system-notification img {
  width: 38px;
}

.system-notification strong {
  display: block;
}
