import { createPlaybackApp } from '../playback/createPlaybackApp';

test('Undo of Mark all keeps a position that sync brought since', async () => {
  const app = await createPlaybackApp();
  const { undo } = await app.library.markAllPlayed(app.podcast.id);
  await app.pullPosition(app.first, { positionSec: 900 });

  await undo();

  expect(await app.getStored(app.first)).toMatchObject({ positionSec: 900 });
});

test('Undo of Mark unplayed keeps the listening that followed it', async () => {
  const app = await createPlaybackApp();
  await app.library.setPlayed(app.first.id, true);
  const { undo } = await app.library.setPlayed(app.first.id, false);
  await app.play(app.first, { startSec: 300 });

  await app.run(undo);

  expect(await app.getStored(app.first)).toMatchObject({
    played: false,
    positionSec: 300,
  });
});
