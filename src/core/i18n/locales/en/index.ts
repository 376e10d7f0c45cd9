import { PROBLEMS } from '@/domain/problems';

import { account } from './account';
import { accounting } from './accounting';
import { activities } from './activities';
import { bags } from './bags';
import { charts } from './charts';
import { common } from './common';
import { daySheet } from './daySheet';
import { dogs } from './dogs';
import { exporting } from './exporting';
import { farms } from './farms';
import { fields } from './fields';
import { finds } from './finds';
import { harvest } from './harvest';
import { history } from './history';
import { home } from './home';
import { importing } from './importing';
import { input } from './input';
import { map } from './map';
import { members } from './members';
import { more } from './more';
import { notebook } from './notebook';
import { phone } from './phone';
import { photos } from './photos';
import { plots } from './plots';
import { signIn } from './signIn';
import { summary } from './summary';
import { sync } from './sync';
import { trees } from './trees';
import { types } from './types';
import { water } from './water';

export const en = {
  account,
  accounting,
  activities,
  bags,
  charts,
  common,
  daySheet,
  dogs,
  exporting,
  farms,
  fields,
  finds,
  harvest,
  history,
  home,
  importing,
  input,
  map,
  members,
  more,
  notebook,
  phone,
  photos,
  plots,
  signIn,
  summary,
  sync,
  trees,
  types,
  water,
  problems: PROBLEMS,
};
