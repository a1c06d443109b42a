.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 300px;
  max-height: calc(var(--phone-height) + 20px);
  overflow-y: auto;
  color-scheme: dark;
}

.panel h1 {
  margin: 0 0 2px 2px;
  font: 22px HankenGrotesk-SemiBold;
  letter-spacing: -0.02em;
}

.panel h1 span {
  color: #b3a999;
  font-family: HankenGrotesk-Regular;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 12px 14px 14px;
  border: 1px solid #f0e8dc14;
  border-radius: 14px;
  background: #312a24;
}

.panel h2 {
  margin: 0;
  color: #b3a999;
  font: 11px HankenGrotesk-Medium;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  color: #b3a999;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.panel p:empty {
  display: none;
}

.panel strong {
  color: #f0e8dc;
  font: 14px HankenGrotesk-Medium;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.panel button,
.panel select,
.panel input[type='text'] {
  flex: auto;
  box-sizing: border-box;
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border: 1px solid #f0e8dc1f;
  border-radius: 9px;
  background: #26211c;
  color: inherit;
  font: 13px HankenGrotesk-Medium;
}

.panel select {
  width: 100%;
}

.panel button {
  background: #453b32;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:hover {
  background: #554839;
}

.panel button:active {
  scale: 0.97;
}

.panel input[role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #f0e8dc 8px, transparent 8.5px) left /
    22px no-repeat #5d5247;
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

.panel input[role='switch']:checked {
  background-color: #d07f4f;
  background-position: right;
}
