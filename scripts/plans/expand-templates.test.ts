import { PLAN_TEMPLATES } from '@/lib/catalog/plan-templates';

import { expandTemplates } from './expand-templates';

describe('expandTemplates', () => {
  it('equals the bundled templates, which `npm run plans:build` writes', () => {
    expect(expandTemplates()).toEqual(PLAN_TEMPLATES);
  });
});
