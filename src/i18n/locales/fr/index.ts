import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { counts } from './counts';
import { create } from './create';
import { errors } from './errors';
import { experience } from './experience';
import { explore } from './explore';
import { legal } from './legal';
import { library } from './library';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { player } from './player';
import { reviews } from './reviews';
import { share } from './share';

export const fr = {
  account,
  auth,
  common,
  counts,
  create,
  errors,
  experience,
  explore,
  legal,
  library,
  map,
  moderation,
  notifications,
  player,
  reviews,
  share,
};
