/** Writes the licence notice of each direct runtime dependency, which the About screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/licenses.json');

function readNotice(packageName: string): { name: string; license: string; text: string } {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { license }: { license: string } = JSON.parse(readText('package.json'));
  const text = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map(readText)
    .join('\n\n')
    .replaceAll('\r', '')
    // Hard-wrapped lines are joined so that the text reflows on a phone.
    .replace(/(?<!\n)\n(?!\n)/g, ' ')
    .trim();
  return { name: packageName, license, text };
}

const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.keys(dependencies).map(readNotice), null, 2)}\n`,
);
