import { NavigationContainer } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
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
const WAIT_OPTIONS = { timeout: 20000 };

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
  await screen.findByText('Queue is empty.', {}, WAIT_OPTIONS);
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

test('a stalled stream says Buffering until its audio resumes', async () => {
  const { app } = await renderPlayer();

  await act(app.platform.player.startBuffering);
  await screen.findByText('Buffering…', {}, WAIT_OPTIONS);
  await act(app.platform.player.finishBuffering);

  expect(await screen.findByText('Streaming')).toBeOnTheScreen();
});

test('Follow playback appears when the transcript is dragged, and scrolls back to the current cue', async () => {
  const { app } = await renderPlayer();
  jest.spyOn(app.timedText, 'getTranscript').mockResolvedValue([
    { startSec: 0, text: 'First cue' },
    { startSec: 590, text: 'Second cue' },
  ]);
  fireEvent.press(screen.getByRole('button', { name: 'Transcript' }));
  const cue = await screen.findByText('Second cue', {}, WAIT_OPTIONS);
  const list = screen.UNSAFE_getByType(FlashList);
  fireEvent(list, 'load');
  fireEvent(cue, 'scrollBeginDrag');
  const scrollToIndex = jest.spyOn(list.props.ref.current, 'scrollToIndex');

  fireEvent.press(screen.getByRole('button', { name: 'Follow playback' }));

  expect(scrollToIndex).toHaveBeenCalledWith(
    expect.objectContaining({ index: 1 }),
  );
  expect(screen.queryByText('Follow playback')).not.toBeOnTheScreen();
});
