import { createTestApp } from '../support/createTestApp';

test('a setting persists across a restart', async () => {
  const app = await createTestApp();
  await app.settings.update({ skipForwardSec: 45 });

  const restartedApp = await app.restart();

  expect(restartedApp.store.getState().settings.skipForwardSec).toBe(45);
});

test('concurrent changes are both kept', async () => {
  const { settings } = await createTestApp();

  await Promise.all([
    settings.update({ speed: 2 }),
    settings.update({ theme: 'rose' }),
  ]);

  expect(settings.get()).toMatchObject({ speed: 2, theme: 'rose' });
});

test.each([
  { speed: 3.1 },
  { skipBackSec: 4 },
  { skipForwardSec: 121 },
  { theme: 'blue' },
])('%p is refused', async changes => {
  const { settings } = await createTestApp();

  await expect(settings.update(changes)).rejects.toThrow();
});
