import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  DiscardSheet,
  ErrorNotice,
  Hint,
  QueryState,
  Screen,
  SectionLabel,
  useSnackbar,
} from '../../components';
import {useUnsavedEditsGuard} from '../../hooks/useUnsavedEditsGuard';
import {useAccountQuery, useUpdateAccountMutation} from '../../queries/account';
import {useFactsQuery, useSaveFactsMutation} from '../../queries/facts';
import {buildProfileUpdate, ContactFields, getContactValues} from './forms/ContactFields';
import {contactSchema, targetsSchema} from './forms/schemas';
import {getTargetValues, TargetFields} from './forms/TargetFields';

const profileSchema = contactSchema.concat(targetsSchema);

export function ProfileScreen({navigation}) {
  const {t} = useTranslation('facts');
  const factsQuery = useFactsQuery();
  const accountQuery = useAccountQuery();

  if (!factsQuery.data || !accountQuery.data) {
    return (
      <Screen title={t('profile.title')}>
        <QueryState query={factsQuery.data ? accountQuery : factsQuery} />
      </Screen>
    );
  }
  return (
    <ProfileForm
      profile={factsQuery.data.profile}
      account={accountQuery.data}
      onSaved={() => navigation.goBack()}
    />
  );
}

function ProfileForm({profile, account, onSaved}) {
  const {t} = useTranslation('facts');
  const {showSnackbar} = useSnackbar();
  const scrollRef = useRef(null);
  const saveFacts = useSaveFactsMutation();
  const updateAccount = useUpdateAccountMutation();

  const finishSaving = () => {
    showSnackbar(t('profile.saved'));
    allowLeaving();
    onSaved();
  };
  const form = useFormik({
    initialValues: {...getContactValues(profile), ...getTargetValues(account)},
    validationSchema: profileSchema,
    onSubmit: values =>
      saveFacts.mutate(buildProfileUpdate(values), {
        onSuccess: () => updateAccount.mutate(getTargetValues(values), {onSuccess: finishSaving}),
      }),
  });
  const {discardSheetProps, allowLeaving} = useUnsavedEditsGuard(form.dirty);

  const handleSave = () => {
    if (!form.isValid) {
      scrollRef.current?.scrollTo({y: 0});
    }
    form.submitForm();
  };
  const footer = (
    <>
      <ErrorNotice error={saveFacts.error ?? updateAccount.error} area="facts" />
      <Button
        label={t('save')}
        loading={saveFacts.isPending || updateAccount.isPending}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen
      title={t('profile.title')}
      offlineMessage={t('offlineMessage')}
      scrollRef={scrollRef}
      footer={footer}>
      <SectionLabel>{t('sections.profile')}</SectionLabel>
      <Card>
        <ContactFields form={form} />
      </Card>
      <Hint icon="shield-lock-outline">{t('review.hint.profile')}</Hint>
      <SectionLabel>{t('profile.targets')}</SectionLabel>
      <Card>
        <TargetFields form={form} />
      </Card>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
