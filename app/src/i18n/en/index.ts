import { admin } from './admin';
import { board } from './board';
import { common } from './common';
import { feed } from './feed';
import { idea } from './idea';
import { inbox } from './inbox';
import { media } from './media';
import { peers } from './peers';
import { profile } from './profile';
import { readings } from './readings';
import { score } from './score';
import { signIn } from './signIn';
import { staff } from './staff';
import { teamwork } from './teamwork';

export const en = {
  ...common,
  ...signIn,
  ...feed,
  ...idea,
  ...peers,
  ...teamwork,
  ...media,
  ...readings,
  ...board,
  ...inbox,
  ...score,
  ...admin,
  ...staff,
  ...profile,
} as const;
