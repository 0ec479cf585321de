import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sortNaturally } from '../../src/lib/model/naturalSort';
import { exportBundles, listBundledPackages } from './exportBundles';

function readLicence(name: string, directory: string) {
  const readPackageFile = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const licenceFileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenceFileNames.map(readPackageFile).join('\n\n');
  // Hard line breaks would wrap raggedly on a phone.
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    name,
    licence: String(JSON.parse(readPackageFile('package.json')).license),
    // Kept separate because Hermes stores equal strings once, and most licences share most paragraphs.
    paragraphs: paragraphs.filter(Boolean),
  };
}

const { ios, android } = exportBundles();
const packages = [...listBundledPackages([...ios.sourcePaths, ...android.sourcePaths])];
const licences = sortNaturally(packages, ([name]) => name).map(([name, directory]) =>
  readLicence(name, directory),
);
writeFileSync('src/screens/settings/licences.generated.json', `${JSON.stringify(licences, null, 2)}\n`);
