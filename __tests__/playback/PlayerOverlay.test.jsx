import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import * as textModule from '../../src/components/Text';
import { RootSizeContext } from '../../src/hooks/useLayout';
import { OverlaysContext } from '../../src/hooks/useOverlays';
import { ServicesContext } from '../../src/hooks/useServices';
import { PlayerOverlay } from '../../src/overlays/player/PlayerOverlay';
import { createPlayingApp } from './createPlaybackApp';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ROOT_SIZE = { width: 390, height: 844 };

async function renderPlayer() {
  const app = await createPlayingApp(600);
  const onClose = jest.fn();
  render(
    <ServicesContext value={app}>
      <Provider store={app.store}>
        <SafeAreaInsetsContext value={INSETS}>
          <RootSizeContext value={ROOT_SIZE}>
            <OverlaysContext value={{}}>
              <NavigationContainer>
                <PlayerOverlay isOpen onClose={onClose} />
              </NavigationContainer>
            </OverlaysContext>
          </RootSizeContext>
        </SafeAreaInsetsContext>
      </Provider>
    </ServicesContext>,
  );
  await screen.findByText('Queue is empty.', {}, { timeout: 20000 });
  return { app, onClose };
}

afterEach(() => jest.restoreAllMocks());

test("Android's back action closes the Player", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderPlayer();

  addListener.mock.calls.forEach(([, handleBack]) => handleBack());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['increment', '10:30 of 30:00'],
  ['decrement', '9:45 of 30:00'],
])("the scrubber's %s action at 10:00 reads %s", async (actionName, text) => {
  const { app } = await renderPlayer();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await act(app.playback.waitUntilIdle);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text });
});

test('10 s of playback re-renders no text except the two time labels', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const { app } = await renderPlayer();
  await act(() => app.listenFor(1));
  renderText.mockClear();

  await act(() => app.listenFor(10));

  const texts = renderText.mock.calls.map(([props]) => String(props.children));
  expect(texts).toContain('10:11');
  expect(texts.filter(text => !/^−?\d+:\d\d$/.test(text))).toEqual([]);
});
