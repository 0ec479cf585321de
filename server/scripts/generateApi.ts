import { writeFile } from 'node:fs/promises';
import { renderApiFiles } from './renderApiFiles';

async function main(): Promise<void> {
  for (const { filePath, content } of await renderApiFiles()) await writeFile(filePath, content);
}

void main();
