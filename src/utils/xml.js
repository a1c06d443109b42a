import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';

export const MAX_DEPTH = 100;
const DECLARATION_BYTES = 256;
// A declaration that is readable as ASCII is not UTF-16, whatever it says.
const DECLARED_ENCODING = /<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-16)([^"']+)/i;
const CONTENT_TYPE_CHARSET = /charset\s*=\s*["']?([\w.:-]+)/i;
const CDATA_SECTION = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/;
const ENTITY_DECLARATION = /<!ENTITY\s+[^%\s]/;
const REST_OF_TAG = /(?:[^"'>]|"[^"]*"|'[^']*'){0,10000}>/y;
const ATTRIBUTES = ':@';
const TEXT = '#text';

/** Throws a RangeError if the declared encoding is unknown. */
export function decodeDocument(bytes, contentType = '') {
  const start = isomorphicDecode(bytes.subarray(0, DECLARATION_BYTES));
  const label =
    DECLARED_ENCODING.exec(start)?.[1] ??
    CONTENT_TYPE_CHARSET.exec(contentType)?.[1];
  return legacyHookDecode(bytes, label);
}

function findTagEnd(text, fromIndex) {
  REST_OF_TAG.lastIndex = fromIndex;
  return REST_OF_TAG.test(text) ? REST_OF_TAG.lastIndex : -1;
}

/**
 * Yields `{name, isClosing, isEmpty, start, end}` for each tag outside comments and CDATA
 * whose name matches `namePattern`. It ends early at unclosed markup.
 */
export function* scanTags(text, namePattern, fromIndex = 0) {
  const pattern = new RegExp(
    `<(?:(!--)|(!\\[CDATA\\[)|(/?)(${namePattern})(?=[\\s/>]))`,
    'gi',
  );
  pattern.lastIndex = fromIndex;
  let match;
  while ((match = pattern.exec(text))) {
    const [, commentStart, , slash, name] = match;
    const end = name
      ? findTagEnd(text, pattern.lastIndex)
      : text.indexOf(commentStart ? '-->' : ']]>', pattern.lastIndex);
    if (end === -1) {
      return;
    }
    pattern.lastIndex = end;
    if (name) {
      yield {
        name: name.toLowerCase(),
        isClosing: slash === '/',
        isEmpty: text[end - 2] === '/',
        start: match.index,
        end,
      };
    }
  }
}

/** Returns the root element's opening tag, or null if there is no element. */
export function findRootTag(text) {
  const { value: tag } = scanTags(text, '[a-z][\\w:.-]*').next();
  return tag ?? null;
}

/** Custom entities are never expanded, so a document that needs them is refused. */
export const declaresEntities = (text, rootTag) =>
  ENTITY_DECLARATION.test(text.slice(0, rootTag.start));

// Strict decoding requires the semicolon, so `?a=1&copy=2` stays intact.
export const decodeEntities = decodeHTMLStrict;

const ignore = () => {};

/** Replaces the parser's decoder, which lacks most HTML entities. */
const ENTITY_DECODER = {
  decode: decodeEntities,
  reset: ignore,
  setXmlVersion: ignore,
  addInputEntities: ignore,
  setExternalEntities: ignore,
};

const toLowerCase = name => name.toLowerCase();

function groupElementsByName(nodes) {
  const elements = new Map();
  for (const node of nodes) {
    const [name] = Object.keys(node);
    const element = { nodes: node[name], attributes: node[ATTRIBUTES] };
    if (elements.has(name)) {
      elements.get(name).push(element);
    } else {
      elements.set(name, [element]);
    }
  }
  return elements;
}

/**
 * Returns a function that parses XML into a map from lowercase name to
 * elements. It throws on a syntax error or on nesting deeper than `MAX_DEPTH`.
 * The content of elements at `textPaths` is left unparsed for `readText`,
 * because it may hold unescaped HTML.
 */
export function createXmlParser(textPaths = []) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    transformTagName: toLowerCase,
    transformAttributeName: toLowerCase,
    parseTagValue: false,
    entityDecoder: ENTITY_DECODER,
    jPath: false,
    maxNestedTags: MAX_DEPTH,
    stopNodes: textPaths,
  });
  return xml => groupElementsByName(parser.parse(xml));
}

export const filterElements = (elements, name) => elements.get(name) ?? [];

export const findElement = (elements, name) => elements.get(name)?.[0];

/** Returns the children of the first element called `name`. */
export const getChildren = (elements, name) =>
  groupElementsByName(findElement(elements, name)?.nodes ?? []);

export const hasAttribute = (element, name) =>
  element?.attributes?.[name] !== undefined;

export const readAttribute = (element, name) =>
  element?.attributes?.[name] ?? '';

export const readUnparsedContent = element => element?.nodes[0]?.[TEXT] ?? '';

function decodeContent(content) {
  if (!content.includes('<![CDATA[')) {
    return decodeEntities(content);
  }
  return content
    .split(CDATA_SECTION)
    .map((part, index) => (index % 2 === 0 ? decodeEntities(part) : part))
    .join('');
}

/** Returns the text of the first element called `name` that has any, or ''. */
export function readText(elements, name) {
  for (const element of filterElements(elements, name)) {
    const text = decodeContent(readUnparsedContent(element)).trim();
    if (text) {
      return text;
    }
  }
  return '';
}
