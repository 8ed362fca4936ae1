import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice} from '../../components';
import {useRefusedEdits} from '../../queries/contacts';

/** One notice for each queued contact edit that the server refused. */
export function RefusedEdits() {
  const {t} = useTranslation('outreach');
  const {refusals, dismissRefusal} = useRefusedEdits();
  return refusals.map(refusal => (
    <ErrorNotice
      key={refusal.contact.id}
      error={refusal}
      area="outreach"
      title={t('refused.title', {name: refusal.contact.name, company: refusal.company})}>
      <Button
        compact
        variant="neutral"
        label={t('refused.dismiss')}
        onPress={() => dismissRefusal(refusal)}
      />
    </ErrorNotice>
  ));
}
