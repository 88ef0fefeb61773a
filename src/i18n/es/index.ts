import type { Translation } from '../translation';
import backup from './backup';
import bookings from './bookings';
import cards from './cards';
import common from './common';
import detail from './detail';
import forms from './forms';
import problems from './problems';
import settings from './settings';
import sheets from './sheets';
import stats from './stats';

export default {
  ...backup,
  ...bookings,
  ...cards,
  ...common,
  ...detail,
  ...forms,
  ...problems,
  ...settings,
  ...sheets,
  ...stats,
} satisfies Translation<'es'>;
