import { about } from './about';
import { additions } from './additions';
import { backup } from './backup';
import { calculator } from './calculator';
import { chemicals } from './chemicals';
import { cleanup } from './cleanup';
import { common } from './common';
import { dashboard } from './dashboard';
import { doses } from './doses';
import { exporting } from './exporting';
import { forecast } from './forecast';
import { graphs } from './graphs';
import { guide } from './guide';
import { history } from './history';
import { importing } from './importing';
import { maintenance } from './maintenance';
import { more } from './more';
import { onboarding } from './onboarding';
import { parameters } from './parameters';
import { plan } from './plan';
import { pools } from './pools';
import { products } from './products';
import { reminders } from './reminders';
import { report } from './report';
import { saltCell } from './saltCell';
import { settings } from './settings';
import { switcher } from './switcher';
import { targets } from './targets';
import { testEditor } from './testEditor';
import { time } from './time';
import { units } from './units';
import { usage } from './usage';
import { validation } from './validation';
import { volume } from './volume';

export const es = {
  about,
  additions,
  backup,
  calculator,
  chemicals,
  cleanup,
  common,
  dashboard,
  doses,
  exporting,
  forecast,
  graphs,
  guide,
  history,
  importing,
  maintenance,
  more,
  onboarding,
  parameters,
  plan,
  pools,
  products,
  reminders,
  report,
  saltCell,
  settings,
  switcher,
  targets,
  testEditor,
  time,
  units,
  usage,
  validation,
  volume,
};
