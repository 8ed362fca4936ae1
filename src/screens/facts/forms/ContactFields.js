import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FormTextField} from '../../../components';
import {splitLinks} from './schemas';

const LITERAL_INPUT_PROPS = {autoCapitalize: 'none', autoCorrect: false};
const FIELDS = [
  {name: 'fullName', autoComplete: 'name', autoCapitalize: 'words'},
  {name: 'email', autoComplete: 'email', inputMode: 'email', ...LITERAL_INPUT_PROPS},
  {name: 'phone', autoComplete: 'tel', inputMode: 'tel'},
  {name: 'city', autoCapitalize: 'words'},
];

export function getContactValues({fullName, email, phone, city, links}) {
  return {fullName, email, phone, city, links: links.join('\n')};
}

/** Saving the form confirms the contact details. */
export function buildProfileUpdate({fullName, email, phone, city, links}) {
  return {profile: {fullName, email, phone, city, links: splitLinks(links), confirmed: true}};
}

export function ContactFields({form}) {
  const {t} = useTranslation('facts');
  const inputsRef = useRef([]);
  const registerInput = index => input => {
    inputsRef.current[index] = input;
  };

  return (
    <>
      {FIELDS.map((field, index) => (
        <FormTextField
          key={field.name}
          ref={registerInput(index)}
          form={form}
          label={t(`contact.${field.name}`)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => inputsRef.current[index + 1].focus()}
          {...field}
        />
      ))}
      <FormTextField
        multiline
        ref={registerInput(FIELDS.length)}
        form={form}
        name="links"
        label={t('contact.links')}
        hint={t('contact.linksHint')}
        inputStyle={styles.links}
        {...LITERAL_INPUT_PROPS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  links: {minHeight: 72},
});
