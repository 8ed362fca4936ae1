import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components';
import {useServices} from '../../services/ServicesContext';

/** Return a press handler that passes the clipboard's text to `onText`, or says that it is empty. */
export function useClipboardText(onText) {
  const {t} = useTranslation('postings');
  const {clipboard} = useServices();
  const {showSnackbar} = useSnackbar();

  return async () => {
    // A refused paste permission is the same to the user as an empty clipboard.
    const text = (await clipboard.getText().catch(() => '')).trim();
    if (text) {
      onText(text);
    } else {
      showSnackbar(t('clipboardEmpty'));
    }
  };
}
