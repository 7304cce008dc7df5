import { add } from './add';
import { backup } from './backup';
import { collection } from './collection';
import { common } from './common';
import { explore } from './explore';
import { importExport } from './importExport';
import { items } from './items';
import { locations } from './locations';
import { onboarding } from './onboarding';
import { reports } from './reports';
import { settings } from './settings';
import { sharing } from './sharing';
import { stats } from './stats';
import { wishlist } from './wishlist';

export const es = {
  add,
  backup,
  collection,
  common,
  explore,
  importExport,
  items,
  locations,
  onboarding,
  reports,
  settings,
  sharing,
  stats,
  wishlist,
};
