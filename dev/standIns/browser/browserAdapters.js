import * as device from '../shared/deviceAdapters';

const getStorageKey = key => `keystore:${key}`;

export const createKeystore = () => ({
  get: async key => localStorage.getItem(getStorageKey(key)),
  set: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  remove: async key => localStorage.removeItem(getStorageKey(key)),
});

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** A shared file becomes a browser download; a shared link is only recorded. */
export function createShare() {
  const share = device.createShare();
  return {
    ...share,
    async shareFile(file) {
      await share.shareFile(file);
      const blob = new Blob([file.text], { type: file.mimeType });
      const href = URL.createObjectURL(blob);
      createElement('a', { href, download: file.fileName }).click();
    },
  };
}

export const createDocuments = () => ({
  pickFile: () =>
    new Promise(resolve => {
      createElement('input', {
        type: 'file',
        onchange({ target }) {
          const [file] = target.files;
          resolve(device.createDocument(file.name, file));
        },
        oncancel: () => resolve(null),
      }).click();
    }),
  ...device.createExternalFiles(),
});

export function createLinks(initialUrl) {
  const links = device.createLinks(initialUrl);
  return {
    ...links,
    async openUrl(url) {
      await links.openUrl(url);
      window.open(url, '_blank', 'noopener,noreferrer');
    },
  };
}
