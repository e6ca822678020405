import {useTranslation} from 'react-i18next';
import {SENIOR} from '../../../domain/notices';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import {useWrite} from '../../hooks/useWrite';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Row from '../ui/Row';
import InviteButtons from './InviteButtons';

export default function MembersCard() {
  const {t} = useTranslation();
  const {user} = useAccount();
  const {members, profile} = useSenior().household;
  const write = useWrite();
  return (
    <Card title={t('circle.subtitle')}>
      {Object.values(members)
        .sort((a, b) => a.addedAt - b.addedAt)
        .map(member => {
          const key = member.id === user?.id ? 'circle.leave' : 'circle.remove';
          const names = {name: member.displayName, senior: profile.name};
          return (
            <Row
              key={member.id}
              icon="account"
              title={member.displayName}
              detail={t(`circle.role.${member.role}`)}>
              {!SENIOR(member) && (
                <ConfirmButton
                  label={t(`${key}.label`)}
                  name={t(`${key}.action`, names)}
                  title={t(`${key}.title`, names)}
                  text={t(`${key}.text`, names)}
                  action={t(`${key}.action`, names)}
                  onConfirm={() => write('removeMember', {userId: member.id})}
                />
              )}
            </Row>
          );
        })}
      <InviteButtons />
    </Card>
  );
}
