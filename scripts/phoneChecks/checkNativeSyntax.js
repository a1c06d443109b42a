const path = require('node:path');
const { Language, Parser } = require('web-tree-sitter');
const { findCaptures, listFiles, readText } = require('./projectFiles');

const GRAMMAR_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };
const SOURCE_FILE = /\.(kt|swift)$/;

const listPatchedFiles = () =>
  listFiles('patches', /\.patch$/)
    .flatMap(patchPath =>
      findCaptures(readText(patchPath), /^\+{3} b\/(.+)$/gm),
    )
    .filter(filePath => SOURCE_FILE.test(filePath));

function findErrorNodes(node) {
  if (node.isError || node.isMissing) {
    return [node];
  }
  return node.hasError ? node.children.flatMap(findErrorNodes) : [];
}

async function createParser(grammar) {
  const wasmPath = require.resolve(
    `tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
  );
  return new Parser().setLanguage(await Language.load(wasmPath));
}

/** Finds syntax errors only. Names and types need the platform compilers. */
async function checkNativeSyntax() {
  await Parser.init();
  const filePaths = [
    ...listFiles('android/app/src', SOURCE_FILE),
    ...listFiles('ios/Milepost', SOURCE_FILE),
    ...listPatchedFiles(),
  ];
  const problems = [];
  for (const [extension, grammar] of Object.entries(GRAMMAR_BY_EXTENSION)) {
    const parser = await createParser(grammar);
    for (const file of filePaths.filter(f => path.extname(f) === extension)) {
      const { rootNode } = parser.parse(readText(file));
      for (const { startPosition } of findErrorNodes(rootNode)) {
        problems.push(`${file}:${startPosition.row + 1}: syntax error`);
      }
    }
  }
  return problems;
}

module.exports = { checkNativeSyntax };
