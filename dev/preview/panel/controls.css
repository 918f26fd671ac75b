button,
select {
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible,
.chips label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

select.button {
  width: 102px;
}

.card > .button {
  margin-top: auto;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.88);
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button-danger {
  background: var(--error-tint);
  color: var(--error);
}

.copy-button {
  justify-content: space-between;
  padding: 0 12px;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

.actions,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.row select {
  width: 54%;
  height: 32px;
  padding: 0 6px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  font-size: 13px;
  text-overflow: ellipsis;
}

[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px
    no-repeat light-dark(#8794a7, #566174);
  cursor: pointer;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.chips label {
  position: relative;
  padding: 7px 11px;
  border-radius: 16px;
  background: var(--surface);
  font-size: 13px;
  font-weight: 500;
}

.chips label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}

.chips input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.entries li {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px;
  padding: 9px 0;
  border-top: 1px solid var(--border);
}

.entries li:last-child {
  padding-bottom: 0;
}

.entries li > :first-child {
  flex: 1 1 180px;
}
