import fs from 'node:fs';

export function createFileKeystore(filePath) {
  const readAll = () =>
    fs.existsSync(filePath) ? JSON.parse(fs.readFileSync(filePath)) : {};
  const writeValue = (key, value) =>
    fs.writeFileSync(filePath, JSON.stringify({ ...readAll(), [key]: value }));

  return {
    get: async key => readAll()[key] ?? null,
    set: async (key, value) => writeValue(key, value),
    remove: async key => writeValue(key, undefined),

    readAll,
  };
}
