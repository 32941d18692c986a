import { writeFile } from 'node:fs/promises';
import { ROUTES } from '../src/features/registry';
import { createOpenApiDocument } from '../src/http/openapi';

const outputUrl = new URL('../../../docs/openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`);
