import publishedSchema from '../../docs/backup.schema.json';
import { buildBackupJsonSchema } from '../../scripts/buildBackupJsonSchema';

test('docs/backup.schema.json matches the validator (npm run generate:schema updates it)', () => {
  expect(publishedSchema).toEqual(buildBackupJsonSchema());
});
