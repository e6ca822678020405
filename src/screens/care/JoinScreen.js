import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {invitationEntry} from '../../../domain/input/people';
import KeepChoiceCard from '../../components/circle/KeepChoiceCard';
import OfferCard from '../../components/circle/OfferCard';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';

export default function JoinScreen({navigation}) {
  const {t} = useWords();
  const {phone} = useRuntime();
  const showProblem = useShowProblem();
  const [offer, setOffer] = useState(null);
  const entry = useEntry(invitationEntry, {code: ''}, async ({code}) => {
    // The server must know of all that was saved here before it offers a choice.
    await phone.refresh();
    setOffer({code, ...(await phone.account.call('previewInvitation', code))});
  });
  const {mutate: join, isPending} = useMutation({
    networkMode: 'always',
    mutationFn: keep => phone.join(offer.code, keep),
    onSuccess: () => navigation.popTo('Tabs', {screen: 'Today'}),
    onError(error) {
      if (error.code === 'twoProfiles') setOffer(null);
      showProblem(error);
    },
  });
  return (
    <Screen title={t('circle.join')} subtitle={!offer && t('circle.joinHint')}>
      {!offer && (
        <Card>
          <Field
            form={entry.form}
            name="code"
            label={t('circle.invitation.title')}
            variant="heading"
            autoCapitalize="characters"
            autoFocus
            onSubmitEditing={entry.submit}
          />
          <Submit entry={entry} label={t('common.next')} />
        </Card>
      )}
      {offer && !offer.isAgreed && (
        <OfferCard
          offer={offer}
          busy={isPending}
          onAgree={() =>
            offer.choice ? setOffer({...offer, isAgreed: true}) : join()
          }
          onDecline={() => setOffer(null)}
        />
      )}
      {offer?.isAgreed && (
        <KeepChoiceCard offer={offer} busy={isPending} onKeep={join} />
      )}
    </Screen>
  );
}
