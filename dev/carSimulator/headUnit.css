.car h2 {
  margin: 0;
  font: 22px HankenGrotesk-SemiBold;
  color: #f0e8dc;
}

.car-header {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  height: 68px;
  padding: 0 16px;
}

.car-header [role='tab'] {
  height: 46px;
  padding: 0 20px;
  border-radius: 99px;
  color: var(--car-secondary);
  font-family: HankenGrotesk-Medium;
}

.car-header [aria-selected='true'] {
  background: #3e2e23;
  color: #f0e8dc;
}

.car-message {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 18px;
  margin: 0;
  color: var(--car-secondary);
  font-size: 22px;
}

.car-artwork {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 8px;
  background: var(--car-surface);
}

.car-artwork img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.car-text {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}
.car-text > * {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.car-text strong {
  font: 1em HankenGrotesk-Medium;
}
.car-text small {
  color: var(--car-secondary);
  font-size: 0.83em;
}

.car-progress {
  width: 72px;
  height: 5px;
  overflow: hidden;
  border-radius: 3px;
  appearance: none;
}
.car-progress::-webkit-progress-bar {
  background: #f0e8dc29;
}
.car-progress::-webkit-progress-value {
  background: var(--car-accent);
}
.car-downloaded {
  display: flex;
  color: var(--car-accent);
}

.car-rows,
.car-grid {
  flex: 1;
  margin: 0;
  padding: 0 20px 12px;
  overflow-y: auto;
  list-style: none;
}

.car-rows button {
  gap: 16px;
  width: 100%;
  height: 70px;
}
.car-rows li + li {
  border-top: 1px solid #f0e8dc12;
}

.car-grid {
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 16px;
  padding-top: 4px;
  font-size: 15px;
}

.car-grid button {
  flex-direction: column;
  align-items: stretch;
  gap: 6px;
  width: 100%;
}
.car-grid .car-artwork {
  width: 100%;
  border-radius: 12px;
}

.car-bar {
  display: flex;
  gap: 12px;
  padding: 8px 20px;
  background: var(--car-surface);
  font-size: 16px;
}
.car-bar > :first-child {
  flex: 1;
  gap: 14px;
  min-width: 0;
}
.car-bar .car-artwork {
  width: 44px;
}

.car-play {
  background: var(--car-accent);
  color: #1a1612;
}
.car-play svg * {
  fill: currentColor;
}

.car-now-playing {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: space-between;
  padding: 4px 36px 26px;
}
.car-track {
  display: flex;
  align-items: center;
  gap: 28px;
  font-size: 28px;
}
.car-track .car-artwork {
  width: 176px;
  border-radius: 14px;
}
.car-track strong {
  max-height: 3.9em;
  font-family: HankenGrotesk-SemiBold;
  white-space: normal;
}
.car-track small {
  font-size: 20px;
}

.car-timeline {
  display: flex;
  align-items: center;
  gap: 16px;
  color: var(--car-secondary);
  font-size: 16px;
  font-variant-numeric: tabular-nums;
}
.car-timeline .car-progress {
  flex: 1;
}

/* The padding offsets Next, so that Play stays centered. */
.car-controls {
  display: flex;
  justify-content: center;
  gap: 36px;
  padding-left: 108px;
}
.car-controls .car-round {
  width: 72px;
  height: 72px;
}
.car-skip {
  position: relative;
}
.car-skip svg * {
  stroke-width: 1.4;
}
.car-skip span {
  position: absolute;
  font: 13px HankenGrotesk-SemiBold;
}

.car-error {
  position: absolute;
  bottom: 76px;
  align-self: center;
  margin: 0;
  padding: 12px 24px;
  border-radius: 99px;
  background: #f0e8dc;
  color: #1a1612;
  font-family: HankenGrotesk-Medium;
  pointer-events: none;
}
