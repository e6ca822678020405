import {removalRefusal} from '../../../domain/circle';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useCircleChange} from '../../hooks/useCircleChange';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Row from '../ui/Row';
import InviteButtons from './InviteButtons';

function RemoveButton({member}) {
  const {t} = useWords();
  const {user} = useAccount();
  const {household} = useSenior();
  const change = useCircleChange('removeMember', member.id);
  if (removalRefusal(household, member.id, user?.id)) return null;
  const key = member.id === user?.id ? 'circle.leave' : 'circle.remove';
  const names = {
    name: member.displayName,
    senior: household.profile.name,
    context: member.role,
  };
  return (
    <ConfirmButton
      label={t(`${key}.label`, names)}
      name={t(`${key}.action`, names)}
      title={t(`${key}.title`, names)}
      text={t(`${key}.${member.role}`, names)}
      action={t(`${key}.action`, names)}
      {...change}
    />
  );
}

export default function MembersCard() {
  const {t} = useWords();
  const {members} = useSenior().household;
  return (
    <Card title={t('circle.subtitle')}>
      {Object.values(members)
        .sort((a, b) => a.addedAt - b.addedAt)
        .map(member => (
          <Row
            key={member.id}
            icon="account"
            title={member.displayName}
            detail={t(`circle.role.${member.role}`)}>
            <RemoveButton member={member} />
          </Row>
        ))}
      <InviteButtons />
    </Card>
  );
}
