import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api';
import {useSnackbar} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useExportDocumentMutation} from '../../queries/documents';

/** Returns `exportDocument(format)`, which reports its outcome, and the format in progress. */
export function useDocumentExport(draft, kind) {
  const {t} = useTranslation('documents');
  const {showSnackbar, showError} = useSnackbar();
  const mutation = useExportDocumentMutation(draft, kind);
  useAnnouncement(mutation.isPending ? t('preparing') : null);

  const exportDocument = format =>
    mutation.mutate(format, {
      onSuccess: () => format === 'text' && showSnackbar(t('export.copied')),
      onError: error =>
        error instanceof ApiError ? showError(error) : showSnackbar(t('export.failed')),
    });

  return {exportDocument, pendingFormat: mutation.isPending ? mutation.variables : null};
}
