import {mayAnswer} from '../../../domain/box/questions';
import {SENIOR} from '../../../domain/notices';
import {worryAbout} from '../../../domain/worries';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useCaughtUpAt} from '../../hooks/useNewsAt';
import Choices from '../form/Choices';
import Text from '../ui/Text';

/** With `isNamed`, the screen's title already says whose it is. */
export default function SeniorSwitcher({isNamed}) {
  const {t} = useWords();
  const {seniors, user, remember} = useAccount();
  const {id, household, now} = useSenior();
  const caughtUpAt = useCaughtUpAt();
  if (seniors.length < 2) {
    const isOwn =
      !household.profile || SENIOR(household.members[user?.id] ?? {});
    return (
      !isOwn &&
      !isNamed && (
        <Text variant="strong">{t('circle.showing', household.profile)}</Text>
      )
    );
  }
  return (
    <Choices
      segmented
      label={t('circle.switcher')}
      value={id}
      onChange={chosenId => remember({chosenId})}
      options={seniors.map(({id: value, copy: {household: theirs}}) => {
        const label = theirs.profile?.name ?? t('common.loading');
        const newsAt = mayAnswer(theirs, user?.id) ? now : caughtUpAt;
        const hasTrouble =
          value !== id && theirs.profile && worryAbout(theirs, newsAt);
        return hasTrouble
          ? {
              value,
              label,
              icon: 'alert',
              name: t('family.needsAttention', {name: label}),
            }
          : {value, label};
      })}
    />
  );
}
