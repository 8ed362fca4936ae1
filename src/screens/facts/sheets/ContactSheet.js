import {useTranslation} from 'react-i18next';
import {buildProfileUpdate, ContactFields, getContactValues} from '../forms/ContactFields';
import {contactSchema} from '../forms/schemas';
import {FormSheet} from './FormSheet';
import {useFactForm} from './useFactForm';

export function ContactSheet({card, ...sheetProps}) {
  const {t} = useTranslation('facts');
  const formProps = useFactForm({
    initialValues: getContactValues(card.profile),
    validationSchema: contactSchema,
    buildUpdate: buildProfileUpdate,
    onSaved: sheetProps.onClose,
  });
  return (
    <FormSheet
      title={t('sections.profile')}
      saveLabel={card.isPending ? t('contact.saveAndConfirm') : undefined}
      {...formProps}
      {...sheetProps}>
      <ContactFields form={formProps.form} />
    </FormSheet>
  );
}
