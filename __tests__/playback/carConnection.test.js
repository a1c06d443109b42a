import { createPausedApp } from './createPlaybackApp';

const createRestartedApp = async () => (await createPausedApp(600)).restart();
const connectCar = app => app.run(() => app.platform.car.setConnected(true));

test('connecting a car loads the last episode paused, and saves nothing', async () => {
  const app = await createRestartedApp();
  const before = await app.listPositions();

  await connectCar(app);

  expect(app.player.getSnapshot()).toMatchObject({
    state: 'paused',
    positionSec: 600,
  });
  expect(await app.listPositions()).toEqual(before);
});

test("the car's play then resumes at 9:58", async () => {
  const app = await createRestartedApp();
  await connectCar(app);

  await app.sendRemote('play');

  expect(app.player.getSnapshot()).toMatchObject({
    state: 'playing',
    positionSec: 598,
  });
});

test('a load that fails on connection shows no error', async () => {
  const app = await createRestartedApp();
  app.player.failLoadsWhere(() => true);

  await connectCar(app);

  expect(app.getState()).toMatchObject({
    status: 'paused',
    errorMessage: null,
  });
  expect(app.notices).toEqual([]);
});
