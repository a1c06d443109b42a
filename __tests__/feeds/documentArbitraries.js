import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20240305, numRuns: 200 };

const FRAGMENTS = [
  ...['<', '>', '/>', '"', "'", '&', '&#xFFFFFFFF;', '\0', '\ud800', '-->'],
  ...['<![CDATA[', ']]>', '<!--', '<?', '<!DOCTYPE [', '<__proto__>'],
  ...['<item>', '</item>', '</rss>', '<outline>', '</opml>', '<constructor/>'],
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  deletedCount: fc.nat(30),
  inserted: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string()),
});

function applyEdit(text, { offset, deletedCount, inserted }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + inserted + text.slice(index + deletedCount);
}

/** Generates copies of `text` with a few random deletions and insertions. */
export const createDamagedCopies = text =>
  fc
    .array(editArbitrary, { minLength: 1, maxLength: 5 })
    .map(edits => edits.reduce(applyEdit, text));

const TEXT_CHANGES = [
  xml => xml.replaceAll('\n', '\r\n'),
  xml => xml.replaceAll('>\n<', '>\n\n\t <'),
  xml => xml.replaceAll('>\n<', '><'),
  xml => xml.replaceAll('"', "'"),
  xml => xml.replaceAll('/>', ' />'),
  xml => xml.replaceAll('="', ' = "'),
  xml => xml.replace(/<\/?\w+| \w+=/g, name => name.toUpperCase()),
];

const ENCODERS = [
  xml => Buffer.from(xml),
  xml => Buffer.from(`\ufeff${xml}`),
  xml => Buffer.from(`\ufeff${xml}`, 'utf16le'),
  xml => Buffer.from(`\ufeff${xml}`, 'utf16le').swap16(),
  xml => Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
];

/** Generates the bytes of the Latin-1 text `xml` as other editors save it. */
export const createResavedCopies = xml =>
  fc
    .tuple(fc.subarray(TEXT_CHANGES), fc.constantFrom(...ENCODERS))
    .map(([changes, encode]) =>
      encode(changes.reduce((text, change) => change(text), xml)),
    );

export const ENTITY_EXPANSION_DOCTYPE = `<!DOCTYPE root [<!ENTITY e0 "text">${Array.from(
  { length: 12 },
  (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
).join('')}]>`;
