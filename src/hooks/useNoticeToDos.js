import {openQuestions} from '../../domain/box/questions';
import {isCorrected, isDanger, noticesFor} from '../../domain/notices';
import {noticeText} from '../../domain/wording/notices';
import {useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';
import {questionText} from '../utils/openingText';
import {useAccount} from './useAccount';
import {useIsAtBox} from './useIsAtBox';

/** Alerts that have not been read on this phone. All the missed doses are one. */
export function useNoticeToDos() {
  const {t} = useWords();
  const {user, readNotices, remember} = useAccount();
  const {id: seniorId, household, now, isOwn} = useSenior();
  const {isPresent} = useIsAtBox();
  const {profile} = household;
  const read = readNotices[seniorId] ?? [];
  const isKept = id => household.notices[id] || household.openings[id];
  const item = (ids, words) => ({
    id: ids[0],
    testID: 'notice',
    tone: 'bad',
    icon: 'bell',
    title: words.title,
    text: words.body ?? words.text,
    actions: [
      {
        label: t('common.ok'),
        onPress: () =>
          remember({
            readNotices: {
              ...readNotices,
              [seniorId]: [...read.filter(isKept), ...ids],
            },
          }),
      },
    ],
  });
  // The senior has these as questions, in their own words.
  const unread = (isOwn ? [] : noticesFor(household, user?.id)).filter(
    notice => !read.includes(notice.id) && !isCorrected(household, notice),
  );
  const missed = unread.filter(({kind}) => kind === 'missed');
  const doses = missed
    .flatMap(notice => notice.doses)
    .filter(({doseId}) => household.doses[doseId]?.alertedIds)
    .sort((a, b) => a.dueAt - b.dueAt);
  // What the alert said of silence holds only until the box is heard again.
  const heardAt = household.box?.lastSyncAt;
  const news = heardAt > missed[0]?.at && {
    heard: [{device: 'box', at: heardAt}],
  };
  const questions = (isPresent ? [] : openQuestions(household, now)).filter(
    ({opening, kind}) =>
      !read.includes(opening.id) &&
      !['extra', 'surplus', 'pastLimit', 'again'].includes(kind),
  );
  return [
    // Any other has a card of its own for as long as its cause lasts, or only ends one.
    ...unread
      .filter(isDanger)
      .map(notice => item([notice.id], noticeText(notice, profile))),
    ...(doses.length > 0
      ? [
          item(
            missed.map(({id}) => id),
            noticeText({...missed[0], ...news, doses}, profile),
          ),
        ]
      : []),
    ...questions.map(question => ({
      ...item(
        [question.opening.id],
        questionText(household, question, now, {isDistant: true}),
      ),
      tone: 'warn',
    })),
  ];
}
