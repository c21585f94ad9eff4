// Usage: node scripts/generateLicenses.mjs
// Writes the list that Settings shows. Run it after changing the dependencies.
import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { collectLicenses } from './licenses/collectLicenses.mjs';

const OUTPUT_PATH = 'src/screens/Settings/licenses.json';

const json = JSON.stringify(collectLicenses());
writeFileSync(OUTPUT_PATH, await format(json, { parser: 'json' }));
