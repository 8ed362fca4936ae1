import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, DiscardSheet, ErrorNotice, QueryState, Screen} from '../../components';
import {useUnsavedEditsGuard} from '../../hooks/useUnsavedEditsGuard';
import {useAccountQuery, useUpdateAccountMutation} from '../../queries/account';
import {useFactsQuery} from '../../queries/facts';
import {spacing} from '../../theme';
import {targetsSchema} from '../facts/forms/schemas';
import {getTargetValues, TargetFields} from '../facts/forms/TargetFields';
import {PageHeading} from './PageHeading';

export function TargetsScreen() {
  const factsQuery = useFactsQuery();
  const accountQuery = useAccountQuery();

  if (!factsQuery.data || !accountQuery.data) {
    return (
      <Screen plain>
        <QueryState query={factsQuery.data ? accountQuery : factsQuery} />
      </Screen>
    );
  }
  const account = accountQuery.data;
  const resumeSchool = factsQuery.data.education.find(entry => entry.confirmed)?.school ?? '';
  return (
    <TargetsForm
      initialValues={getTargetValues({...account, school: account.school || resumeSchool})}
    />
  );
}

function TargetsForm({initialValues}) {
  const {t} = useTranslation('onboarding');
  const updateAccount = useUpdateAccountMutation();
  const form = useFormik({
    initialValues,
    validationSchema: targetsSchema,
    onSubmit: values => updateAccount.mutate({...values, isOnboarded: true}),
  });
  const {discardSheetProps} = useUnsavedEditsGuard(form.dirty);

  const footer = (
    <>
      <ErrorNotice error={updateAccount.error} area="onboarding" />
      <Button
        label={t('targets.finish')}
        loading={updateAccount.isPending}
        onPress={() => form.submitForm()}
      />
    </>
  );
  return (
    <Screen
      plain
      offlineMessage={t('targets.offline')}
      contentStyle={styles.content}
      footer={footer}>
      <PageHeading step={3} title={t('targets.title')} message={t('targets.message')} />
      <TargetFields form={form} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm},
});
