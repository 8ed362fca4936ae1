import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';

export function StartButtons() {
  const {t} = useTranslation('tracker');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <ButtonRow>
      <Button
        icon="link-variant"
        label={t('pasteLink')}
        disabled={!isOnline}
        onPress={() => navigation.navigate(ROUTES.PasteLink)}
      />
      <Button
        variant="outline"
        icon="magnify"
        label={t('findRoles')}
        disabled={!isOnline}
        onPress={() => navigation.navigate(ROUTES.FindRoles)}
      />
    </ButtonRow>
  );
}
