import { globSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { CREATE_FORMS } from './support/createForms';
import { EDIT_FORMS } from './support/editForms';

type Sends = Record<string, string[]>;

/** Actions that happen once. A test in LostReplies, IdeaDetail, Score or VerificationQueue loses the reply of each. */
const TESTED_SINGLY: Sends = {
  Archiving: ['archiveIdea', 'restoreIdea'],
  RedeemSheet: ['redeem'],
  SettleSheet: ['settleOrder'],
  TaskSheet: ['deleteTask'],
  useIdeaWrites: ['advanceIdea'],
  useVote: ['vote'],
};

/** Each keeps its id across tries, and the server's own tests send that id twice. */
const KEEPING_THEIR_ID: Sends = {
  AdjustmentSheet: ['adjustBalance'],
  EnrolSheet: ['enrolDevice'],
  HuddleScreen: ['finishHuddle'],
  InsteadOfVoting: ['askQuestion', 'passIdea'],
  NewLinkSheet: ['makeWallLink'],
  RaiseConcernButton: ['raiseConcern'],
  useCheckForm: ['checkIdea'],
  useVote: ['raiseConcern'],
};

/** A second one replaces the first. */
const ISSUING_CODES: Sends = {
  ChooseHolders: ['makeCards'],
  PhoneLinkSheet: ['makePhoneLink'],
};

/** Each sets one state outright, so there is no second version to lose and no second copy to make. */
const SWITCHES: Sends = {
  ActivationButton: ['changeAccount'],
  AskToJoin: ['askToJoin', 'dropJoinRequest'],
  CatalogCard: ['changeReward'],
  HelpWanted: ['editIdea'],
  Identity: ['removeAvatar'],
  InboxList: ['markRead', 'markAllRead'],
  InvitationPanel: ['withdrawInvitation'],
  InviteSheet: ['addCollaborator'],
  JoinRequest: ['dropJoinRequest'],
  NotificationsSheet: ['changeProfile'],
  PasskeysSheet: ['removePasskey'],
  Reactions: ['react'],
  RemovalSheet: ['removeComment'],
  RemovePersonSheet: ['removeCollaborator'],
  SimilarIdea: ['askToJoin'],
  ConcernBanner: ['closeConcern'],
  MissingPeople: ['deactivatePeople'],
  UninvitedNotice: ['inviteUninvited'],
  MeTooButton: ['setSupport'],
  PairSheet: ['editIdea'],
  PersonAccess: ['signOutPerson'],
  PinSheet: ['changePin'],
  ProfileLanguage: ['setLanguage'],
  PromiseSheet: ['takeTask'],
  Questions: ['answerQuestion'],
  ReportCard: ['dismissReports', 'removeReportedFile'],
  ReporterProvider: ['report'],
  SharedDevicesScreen: ['revokeDevice'],
  SignOutEverywhereSheet: ['signOutEverywhere'],
  TaskAnswers: ['changeTask', 'declineTask', 'takeTask'],
  TaskRow: ['changeTask'],
  WallLinksSheet: ['revokeWallLink'],
  useMarkSeen: ['markIdeaSeen'],
  useMembership: ['setMembership', 'changeAccount'],
};

/** The server itself limits how often each counts. */
const LIMITED_BY_SERVER: Sends = {
  InvitationPanel: ['resendInvitation'],
  Verifiers: ['nudgeVerifier'],
};

/** Steps of signing in, which store nothing that a person wrote. */
const SIGNING_IN: Sends = {
  CardSheet: ['checkCard', 'cardSignIn'],
  LockScreen: ['checkDevice'],
  PinForm: ['pinSignIn'],
  CodeSheet: ['sendCode', 'verifyCode'],
  DemoSignIn: ['demoSignIn'],
  NotSetUpScreen: ['checkDomain'],
  SignInForm: ['checkDomain'],
  useSendCode: ['sendCode'],
  usePasskey: [
    'beginEnrolment',
    'addPasskey',
    'beginPasskeySignIn',
    'verifyPasskey',
  ],
};

const listed = [
  ...[...EDIT_FORMS, ...CREATE_FORMS].map(({ sends }) => sends),
  TESTED_SINGLY,
  KEEPING_THEIR_ID,
  ISSUING_CODES,
  SWITCHES,
  LIMITED_BY_SERVER,
  SIGNING_IN,
].flatMap((sends) =>
  Object.entries(sends).flatMap(([file, names]) =>
    names.map((name) => ({ file, name })),
  ),
);

function findInSource(pattern: RegExp) {
  const folder = join(__dirname, '../src');
  return globSync('**/*.{ts,tsx}', { cwd: folder }).flatMap((path) =>
    [...readFileSync(join(folder, path), 'utf8').matchAll(pattern)].map(
      ([, name = '']) => ({
        file: parse(path).name,
        name: name.replace(/^./, (first) => first.toLowerCase()),
      }),
    ),
  );
}

const distinct = (lines: string[]) => [...new Set(lines)].sort();

// A form that fails here belongs in support/editForms.tsx or support/createForms.tsx, which gives
// it the tests of Conflicts and LostReplies. Anything else goes in the list above that says why not.
test('every mutation is listed', () => {
  const names = (found: typeof listed) =>
    distinct(found.map(({ name }) => name));
  expect(names(findInSource(/(\w+): build\.mutation\b/g))).toEqual(
    names(listed),
  );
});

test('every form or button that sends one is listed', () => {
  const uses = (found: typeof listed) =>
    distinct(found.map(({ file, name }) => `${file}: ${name}`));
  expect(uses(findInSource(/\buse(\w+)Mutation\(/g))).toEqual(uses(listed));
});
