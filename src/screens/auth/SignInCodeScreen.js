import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ErrorNotice,
  FocusArea,
  Hint,
  Notice,
  RoundIcon,
  Screen,
  Text,
} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useRequestCodeMutation, useVerifyCodeMutation} from '../../queries/signIn';
import {spacing} from '../../theme';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 30;
// After these errors only a new code can succeed.
const UNUSABLE_CODE_ERRORS = ['code_expired', 'too_many_attempts'];
const REJECTED_CODE_ERRORS = ['wrong_code', ...UNUSABLE_CODE_ERRORS];

export function SignInCodeScreen({route}) {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const [code, setCode] = useState('');
  const inputRef = useRef(null);
  const verifyCode = useVerifyCodeMutation();
  const resendCode = useRequestCodeMutation();
  const {remainingSeconds, restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);
  const needsNewCode = UNUSABLE_CODE_ERRORS.includes(verifyCode.error?.code);
  const canResend = remainingSeconds === 0 || needsNewCode;
  useAnnouncement(verifyCode.isPending ? t('code.checking') : null);
  useAnnouncement(resendCode.isSuccess ? t('code.resent') : null);

  const clearCode = () => {
    setCode('');
    inputRef.current?.focus();
  };

  const submitCode = enteredCode => {
    resendCode.reset();
    verifyCode.mutate(
      {email, code: enteredCode},
      {onError: error => REJECTED_CODE_ERRORS.includes(error.code) && clearCode()},
    );
  };

  const changeCode = enteredCode => {
    if (verifyCode.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH) {
      submitCode(enteredCode);
    }
  };

  const requestNewCode = () =>
    resendCode.mutate(email, {
      onSuccess: () => {
        verifyCode.reset();
        restartCountdown();
        clearCode();
      },
    });

  return (
    <Screen plain offlineMessage={t('offlineMessage')}>
      <RoundIcon icon="email-outline" tone="accent" size={56} />
      <Text role="heading" variant="display">
        {t('code.title')}
      </Text>
      <View>
        <Text variant="bodyLarge" color="textSecondary">
          {t('code.sentTo')}
        </Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <FocusArea style={styles.form}>
        <CodeInput
          ref={inputRef}
          value={code}
          onChange={changeCode}
          isInvalid={code === '' && REJECTED_CODE_ERRORS.includes(verifyCode.error?.code)}
        />
        <ErrorNotice error={resendCode.error ?? verifyCode.error} area="auth" />
        {resendCode.isSuccess ? <Notice tone="success" message={t('code.resent')} /> : null}
        {needsNewCode ? null : (
          <Button
            label={t('code.submit')}
            loading={verifyCode.isPending}
            disabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        )}
        <Button
          variant={needsNewCode ? 'primary' : 'text'}
          label={canResend ? t('code.resend') : t('code.resendIn', {seconds: remainingSeconds})}
          loading={resendCode.isPending}
          disabled={!canResend}
          onPress={requestNewCode}
        />
        <Hint>{t('code.hint')}</Hint>
      </FocusArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md, marginTop: spacing.md},
});
