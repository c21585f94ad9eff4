import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Indirect dependencies that only build tools, type checkers, browsers or unused entry points load.
const UNBUNDLED_PATTERN = new RegExp(
  `^(${[
    '@babel/(?!runtime$).*',
    '@expo/.*',
    '@jridgewell/.*',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '@standard-schema/.*',
    '@types/.*',
    'babel-plugin-.*',
    'commander',
    'convert-source-map',
    'css-(select|tree)',
    'idb',
    'loose-envify',
    'metro-source-map',
    'pretty-format',
    'react-devtools-core',
    'sf-symbols-typescript',
    'tinyglobby',
    'type-fest',
    'ws',
    'yargs',
  ].join('|')})$`,
);

const FONT = { name: 'Inter', license: 'OFL-1.1' };
const FONT_LICENSE_PATH = 'src/assets/fonts/OFL.txt';

// Complete terms, for a package that only names its license.
const STANDARD_TERMS = {
  MIT: {
    filePath: 'node_modules/react/LICENSE',
    startText: 'Permission is hereby granted',
  },
  'Apache-2.0': {
    filePath: 'node_modules/fuse.js/LICENSE',
    startText: 'TERMS AND CONDITIONS FOR USE',
    endText: 'END OF TERMS AND CONDITIONS',
  },
};

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function readManifest(directory) {
  return JSON.parse(readText(path.join(directory, 'package.json')));
}

function findPackageDirectory(name, directory) {
  const packageDirectory = path.join(directory, 'node_modules', name);
  if (existsSync(packageDirectory)) {
    return packageDirectory;
  }
  if (directory === '.') {
    throw new Error(`Package ${name} is not installed`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

/** Returns the directories of the app's direct and indirect dependencies, by name. */
function findBundledPackages() {
  const directoriesByName = new Map();
  const queue = ['.'];
  for (const directory of queue) {
    const { dependencies = {} } = readManifest(directory);
    for (const name of Object.keys(dependencies)) {
      if (!directoriesByName.has(name) && !UNBUNDLED_PATTERN.test(name)) {
        directoriesByName.set(name, findPackageDirectory(name, directory));
        queue.push(directoriesByName.get(name));
      }
    }
  }
  return directoriesByName;
}

function readStandardTerms(license) {
  const { filePath, startText, endText } = STANDARD_TERMS[license];
  const text = readText(filePath);
  return text.slice(text.indexOf(startText), endText && text.indexOf(endText));
}

function readPackageLicense(name, directory) {
  const { license } = readManifest(directory);
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map(fileName => readText(path.join(directory, fileName)))
    .join('\n\n');
  // The Apache license must be given in full, and some packages ship only its header.
  const lacksTerms =
    text === '' ||
    (license === 'Apache-2.0' &&
      !text.includes(STANDARD_TERMS[license].startText));
  if (lacksTerms && !STANDARD_TERMS[license]) {
    throw new Error(`Package ${name} has no text for its license ${license}`);
  }
  const terms = lacksTerms ? readStandardTerms(license) : '';
  return { name, license, text: `${text}\n\n${terms}` };
}

/** Splits text at blank lines and underlines, and unwraps each paragraph. */
function splitParagraphs(text) {
  return text
    .replace(/[“”]/g, '"')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/**
 * Returns `{ works: [[name, license, paragraphIndexes]], paragraphs }` for
 * the project in the working directory. Each distinct paragraph is stored once.
 */
export function collectLicenses() {
  const directoriesByName = findBundledPackages();
  const works = [
    { ...FONT, text: readText(FONT_LICENSE_PATH) },
    ...[...directoriesByName.keys()]
      .sort()
      .map(name => readPackageLicense(name, directoriesByName.get(name))),
  ];
  const paragraphs = [
    ...new Set(works.flatMap(({ text }) => splitParagraphs(text))),
  ];
  return {
    works: works.map(({ name, license, text }) => [
      name,
      license,
      splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
    ]),
    paragraphs,
  };
}
