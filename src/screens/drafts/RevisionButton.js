import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useAccountQuery} from '../../queries/account';
import {ConsentSheet} from '../postings/ConsentSheet';
import {RevisionSheet} from './RevisionSheet';

export function RevisionButton({draft, disabled}) {
  const {t} = useTranslation('drafts');
  const {data: account} = useAccountQuery();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Button
        variant="outline"
        label={t('review.requestRevision')}
        disabled={disabled}
        onPress={() => setOpenSheet(account?.hasModelConsent === false ? 'consent' : 'revision')}
      />
      <ConsentSheet
        visible={openSheet === 'consent'}
        onClose={closeSheet}
        onAccepted={() => setOpenSheet('revision')}
      />
      <RevisionSheet draftId={draft.id} visible={openSheet === 'revision'} onClose={closeSheet} />
    </>
  );
}
