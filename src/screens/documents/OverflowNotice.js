import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';

/** Warns that a document is longer than one page. Renders nothing otherwise. */
export function OverflowNotice({draft, kind, pageCount, onShorten, style}) {
  const {t} = useTranslation('documents');

  return pageCount > 1 ? (
    <Notice
      tone="warning"
      title={t('overflow.title', {count: pageCount})}
      message={t(draft.isEditable ? `overflow.${kind}` : 'overflow.locked')}
      style={style}>
      {draft.isEditable && kind === 'resume' ? (
        <Button compact variant="neutral" label={t('overflow.shorten')} onPress={onShorten} />
      ) : null}
    </Notice>
  ) : null;
}
