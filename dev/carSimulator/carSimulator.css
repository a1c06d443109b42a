.car {
  --car-accent: #e09971;
  --car-surface: #2b251e;
  --car-secondary: #b3a999;
  display: grid;
  flex: none;
  gap: 20px;
  width: 740px;
  color-scheme: dark;
}

:where(.car) button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.car button:active {
  opacity: 0.6;
}
.car button:disabled {
  opacity: 0.4;
  cursor: default;
}
.car svg {
  flex: none;
}

.car-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 440px;
  overflow: clip;
  border: 12px solid #0b0908;
  border-radius: 28px;
  background: #15120f;
  box-shadow:
    0 0 0 1.5px #52483e,
    0 24px 64px #0008;
  font-size: 18px;
}

.car-setup {
  width: 1024px;
  height: 600px;
}

.car-round {
  flex: none;
  justify-content: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.car-connect {
  padding: 12px 36px;
  border-radius: 99px;
  background: var(--car-accent);
  color: #1a1612;
  font: 18px HankenGrotesk-SemiBold;
}

.car-console {
  display: flex;
  gap: 16px;
}

.car-wheel,
.car-disconnect {
  border: 1px solid #f0e8dc14;
  border-radius: 99px;
  background: #312a24;
}

.car-wheel {
  display: flex;
  flex: 1;
  gap: 8px;
  margin: 0;
  padding: 8px;
}
.car-wheel .car-round {
  background: #1a1612;
}
.car-disconnect {
  padding: 0 22px;
}
.car-voice {
  display: flex;
  flex: 1;
  gap: 8px;
  margin-left: 12px;
}

.car-voice input {
  flex: 1;
  padding: 0 18px;
  border: 1px solid #f0e8dc24;
  border-radius: 99px;
  background: none;
  color: inherit;
  font: inherit;
}

.car-voice input::placeholder {
  color: var(--car-secondary);
}
.car-voice input:disabled {
  opacity: 0.4;
}
