import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {
  Button,
  ErrorNotice,
  FocusArea,
  FormTextField,
  Notice,
  Screen,
  Text,
} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useRequestCodeMutation} from '../../queries/signIn';
import {selectSessionStatus} from '../../redux/sessionSlice';
import {spacing} from '../../theme';
import {PlatformSignIn} from './PlatformSignIn';
import {SignInHero} from './SignInHero';

// Only the outline of an address: the server decides what is valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const normalizeEmail = email => email.trim().toLowerCase();

export function SignInScreen({navigation}) {
  const {t} = useTranslation('auth');
  const isSessionExpired = useSelector(selectSessionStatus) === 'expired';
  const requestCode = useRequestCodeMutation();
  const openCodeScreen = email => navigation.navigate(ROUTES.SignInCode, {email});

  const form = useFormik({
    initialValues: {email: ''},
    validationSchema: object({
      email: string()
        .trim()
        .required(t('email.required'))
        .matches(EMAIL_PATTERN, {message: t('errors.invalid_request'), excludeEmptyString: true}),
    }),
    onSubmit: values => {
      const email = normalizeEmail(values.email);
      // The next screen makes room only for a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      if (!requestCode.isPending) {
        requestCode.mutate(email, {onSuccess: () => openCodeScreen(email)});
      }
    },
  });
  const error = requestCode.variables === normalizeEmail(form.values.email) && requestCode.error;

  return (
    <Screen plain offlineMessage={t('offlineMessage')}>
      <SignInHero />
      <FocusArea style={styles.form}>
        {isSessionExpired ? (
          <Notice tone="accent" icon="lock-outline" message={t('sessionExpired')} />
        ) : null}
        <FormTextField
          form={form}
          name="email"
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          // Validating on blur would move the platform button from under the user's finger.
          onBlur={undefined}
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={error} area="auth" />
        <Button
          label={t('email.submit')}
          loading={requestCode.isPending}
          onPress={form.submitForm}
        />
        {error?.code === 'rate_limited' ? (
          <Button
            variant="text"
            label={t('email.enterExistingCode')}
            onPress={() => openCodeScreen(requestCode.variables)}
          />
        ) : null}
        <PlatformSignIn />
        <Text variant="caption" color="textSecondary" align="center">
          {t('promise')}
        </Text>
      </FocusArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md},
});
