@font-face {
  font-family: HankenGrotesk-Regular;
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: HankenGrotesk-Medium;
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: HankenGrotesk-SemiBold;
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: HankenGrotesk-Bold;
  src: url('../../assets/fonts/HankenGrotesk-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #26211c;
  color: #f0e8dc;
  font:
    14px HankenGrotesk-Regular,
    sans-serif;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* In a browser, FlashList includes the setup screen's scale in its row width. */
[data-automotive='true'] [style*='position: absolute'] {
  max-width: 100%;
}

/* The delay hides the notice when the lock is free. */
#root[data-notice]::before {
  content: attr(data-notice);
  display: grid;
  height: 100%;
  place-items: center;
  animation: appear 0s 1s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

.workbench {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 40px;
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px;
  --phone-height: clamp(568px, 100vh - 52px, 844px);
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--phone-height);
  overflow: clip;
  isolation: isolate;
  border: 10px solid #0b0908;
  border-radius: 56px;
  background: #0b0908;
  box-shadow:
    0 0 0 1.5px #52483e,
    0 24px 64px #0008;
}

.phone-home-screen {
  position: absolute;
  inset: 0;
  border: 0;
  background: #0b0908e6;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* The blend mode keeps the bars readable on light and dark screens. */
.phone-system-bars {
  position: absolute;
  inset: 0;
  display: flex;
  gap: 7px;
  padding: 13px 30px 0 38px;
  color: #fff;
  font: 15px / 22px HankenGrotesk-SemiBold;
  filter: grayscale(1);
  mix-blend-mode: difference;
  pointer-events: none;
}

.phone-system-bars > * {
  height: 22px;
}

.phone-system-bars > span {
  flex: 1;
}

.phone-system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
