import {useIsMutating} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Notice} from '../../components';
import {useSignOutMutation} from '../../queries/session';

export function SignOutSheet({visible, onClose}) {
  const {t} = useTranslation('settings');
  const signOut = useSignOutMutation();
  const unsyncedCount = useIsMutating({predicate: mutation => Boolean(mutation.meta?.isQueued)});
  const hasUnsyncedEdits = unsyncedCount > 0;

  return (
    <ConfirmSheet
      visible={visible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsyncedEdits ? 'signOut.discard' : 'signOut.label')}
      cancelLabel={t('signOut.stay')}
      destructive={hasUnsyncedEdits}
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}>
      {hasUnsyncedEdits ? (
        <Notice
          tone="warning"
          title={t('signOut.unsynced', {count: unsyncedCount})}
          message={t('signOut.unsyncedAdvice')}
        />
      ) : null}
    </ConfirmSheet>
  );
}
