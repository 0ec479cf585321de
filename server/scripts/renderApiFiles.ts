import path from 'node:path';
import { createOpenApiDocument } from './createOpenApiDocument';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

export async function renderApiFiles(): Promise<{ filePath: string; content: string }[]> {
  const { default: generateTypes, astToString } = await import('openapi-typescript');
  const documentJson = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
  return [
    { filePath: path.join(__dirname, '../openapi.json'), content: documentJson },
    {
      filePath: path.join(__dirname, '../../src/lib/sync/api.generated.ts'),
      content: TYPES_HEADER + astToString(await generateTypes(documentJson)),
    },
  ];
}
