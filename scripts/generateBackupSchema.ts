import { writeFileSync } from 'node:fs';
import { buildBackupJsonSchema } from './buildBackupJsonSchema';

writeFileSync('docs/backup.schema.json', `${JSON.stringify(buildBackupJsonSchema(), null, 2)}\n`);
