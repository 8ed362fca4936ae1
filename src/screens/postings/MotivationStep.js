import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Card, CreditPill, DiscardSheet, Hint, Screen, SectionLabel} from '../../components';
import {useUnsavedEditsGuard} from '../../hooks/useUnsavedEditsGuard';
import {useUpdatePostingMutation} from '../../queries/postings';
import {ConsentSheet} from './ConsentSheet';
import {createAnswerSchema} from './createAnswerSchema';
import {DraftButton} from './DraftButton';
import {PromptField} from './PromptField';
import {useStartDraft} from './useStartDraft';

export function MotivationStep({posting, queuedUrl, notice}) {
  const {t} = useTranslation('postings');
  const update = useUpdatePostingMutation(posting.id);
  const draft = useStartDraft({posting, queuedUrl, onLeave: () => allowLeaving()});
  const isUnsaved = ({motivation}) => motivation.trim() !== posting.motivation;
  const form = useFormik({
    initialValues: {motivation: posting.motivation},
    validationSchema: object({motivation: createAnswerSchema(t)}),
    onSubmit: values =>
      isUnsaved(values) ? update.mutate(values, {onSuccess: draft.start}) : draft.start(),
  });
  const isPending = update.isPending || draft.isPending;
  const {discardSheetProps, allowLeaving} = useUnsavedEditsGuard(isUnsaved(form.values));

  const footer = (
    <DraftButton
      label={t('startDraft')}
      caption={t('draftIncludes')}
      error={update.error ?? draft.error}
      loading={isPending}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen
      title={t('motivation.header')}
      subtitle={t('motivation.optional')}
      headerRight={<CreditPill />}
      offlineMessage={t('offlineMessage')}
      footer={footer}>
      <Card>
        <SectionLabel>{t('motivation.purpose')}</SectionLabel>
        <PromptField
          prompt={t('motivation.prompt', {company: posting.company})}
          form={form}
          name="motivation"
          label={t('motivation.title')}
          placeholder={t('motivation.placeholder')}
          readOnly={isPending}
        />
      </Card>
      {form.dirty ? null : notice}
      <Hint>{t('motivation.hint')}</Hint>
      <ConsentSheet {...draft.consentSheetProps} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
