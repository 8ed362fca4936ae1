import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components';

export function AccountActions({onPrivacy, onSignOut, onDelete}) {
  const {t} = useTranslation('settings');
  return (
    <ListCard>
      <ListRow
        icon="shield-lock-outline"
        tone="success"
        title={t('privacy.title')}
        onPress={onPrivacy}
      />
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('signOut.label')}
        right={null}
        onPress={onSignOut}
      />
      <ListRow
        icon="trash-can-outline"
        tone="error"
        title={t('deletion.title')}
        right={null}
        onPress={onDelete}
      />
    </ListCard>
  );
}
