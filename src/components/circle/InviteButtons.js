import {useState} from 'react';
import {hasOwnAccount} from '../../../domain/circle';
import {momentText} from '../../../domain/wording/clock';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function InviteButtons() {
  const {t} = useWords();
  const {phone} = useRuntime();
  const {id, household, zone, now} = useSenior();
  const showProblem = useShowProblem();
  const [invitation, setInvitation] = useState(null);
  const invite = role =>
    phone.invite(id, role).then(setInvitation, showProblem);
  return (
    <>
      <Button
        icon="account-plus"
        label={t('circle.inviteFamily')}
        onPress={() => invite('family')}
      />
      {!hasOwnAccount(household) && (
        <Button
          tone="info"
          label={t('circle.inviteSenior', household.profile)}
          onPress={() => invite('self')}
        />
      )}
      {invitation && (
        <Sheet
          title={t('circle.invitation.title')}
          onClose={() => setInvitation(null)}>
          <Text
            selectable
            variant="figure"
            testID="invitation"
            style={{textAlign: 'center'}}>
            {invitation.code.replace(/^..../, '$& ')}
          </Text>
          <Text variant="strong">
            {t(`circle.invitation.${invitation.role}`, household.profile)}
          </Text>
          <Text>
            {t('circle.invitation.text', {
              when: momentText(invitation.expiresAt, zone, now),
            })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
