import type { Scenario } from './scenario';
import { HOME_SCENARIOS } from './scenarios/home';
import { LIBRARY_SCENARIOS } from './scenarios/library';
import { ONBOARDING_SCENARIOS } from './scenarios/onboarding';
import { PLAYER_SCENARIOS } from './scenarios/player';
import { PREMIUM_SCENARIOS } from './scenarios/premium';
import { REPORTS_SCENARIOS } from './scenarios/reports';
import { SETTINGS_SCENARIOS } from './scenarios/settings';

export const SCENARIOS: Scenario[] = [
  ...HOME_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...REPORTS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...PREMIUM_SCENARIOS,
];
