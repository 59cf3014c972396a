import { writeFileSync } from 'node:fs';

import { expandTemplates } from './expand-templates';

const OUTPUT_PATH = 'assets/generated/plan-templates.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(expandTemplates())}\n`);
