import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, ErrorNotice, useSnackbar} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDeleteApplicationMutation} from '../../../queries/applications';

export function DeleteApplication({application, onDeleted}) {
  const {t} = useTranslation('tracker');
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const mutation = useDeleteApplicationMutation(application.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleSheetClosed = () => {
    if (mutation.isSuccess) {
      onDeleted();
      showSnackbar(t('deletion.done'));
    }
    mutation.reset();
  };

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('deletion.action')}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        title={t('deletion.title')}
        message={t('deletion.message', {company: application.company})}
        confirmLabel={t('delete')}
        loading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, {onSuccess: () => setIsSheetVisible(false)})}
        onClose={() => !mutation.isPending && setIsSheetVisible(false)}
        onClosed={handleSheetClosed}>
        <ErrorNotice error={mutation.error} area="tracker" />
      </ConfirmSheet>
    </>
  );
}
