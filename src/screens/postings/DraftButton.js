import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';

/** The footer of a screen that spends a credit. At balance 0 it links to the Store. */
export function DraftButton({caption, error, disabled, ...buttonProps}) {
  const {t} = useTranslation('postings');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {data: account} = useAccountQuery();
  const isOutOfCredits = account?.credits === 0;

  return (
    <>
      <ErrorNotice error={isOutOfCredits ? null : error} area="postings" />
      <Button disabled={disabled || !isOnline || !account?.credits} {...buttonProps} />
      {isOutOfCredits ? (
        <Button
          variant="tonal"
          label={t('outOfCredits')}
          onPress={() => navigation.navigate(ROUTES.Store)}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
