import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  Button,
  Card,
  DiscardSheet,
  ErrorNotice,
  Hint,
  Notice,
  OptionSheet,
  Screen,
  SectionLabel,
  SelectField,
  StepProgress,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnsavedEditsGuard} from '../../hooks/useUnsavedEditsGuard';
import {createAnswerSchema} from './createAnswerSchema';
import {PromptField} from './PromptField';

// A fact is read without its question, so a bare "Yes" would support no line.
const SEVERAL_WORDS = /\S\s+\S+\s+\S/;

/** Each option's `entryIds` says where the server stores the answer. */
function buildEntryOptions({jobs, education}, t) {
  const isConfirmed = entry => entry.confirmed;
  return [
    ...jobs.filter(isConfirmed).map(job => ({
      value: job.id,
      label: job.employer,
      description: job.title,
      entryIds: {jobId: job.id},
    })),
    ...education.filter(isConfirmed).map(entry => ({
      value: entry.id,
      label: entry.school,
      description: entry.degree,
      entryIds: {educationId: entry.id},
    })),
    {
      value: 'additional',
      label: t('question.elsewhere'),
      description: t('question.elsewhereDescription'),
      entryIds: {},
    },
  ];
}

export function QuestionStep({
  question,
  company,
  factBase,
  current,
  total,
  pendingAnswer,
  error,
  notice,
  onAnswer,
  onSkipRest,
}) {
  const {t} = useTranslation('postings');
  const isOnline = useIsOnline();
  const [isChoosingEntry, setIsChoosingEntry] = useState(false);
  const entryOptions = buildEntryOptions(factBase, t);

  const saveAnswer = (answer, entry) =>
    onAnswer({answer: answer.trim(), ...entryOptions.find(({value}) => value === entry).entryIds});

  // No job is preselected, since a default would file the answer under the wrong employer.
  const form = useFormik({
    initialValues: {answer: '', entry: null},
    validationSchema: object({
      answer: createAnswerSchema(t).matches(SEVERAL_WORDS, {
        message: t('question.tooShort'),
        excludeEmptyString: true,
      }),
    }),
    onSubmit: ({answer, entry}) => (entry ? saveAnswer(answer, entry) : setIsChoosingEntry(true)),
  });
  const hasAnswer = Boolean(form.values.answer.trim());
  const isUnavailable = !isOnline || Boolean(pendingAnswer);
  const {discardSheetProps} = useUnsavedEditsGuard(hasAnswer);

  const chooseEntryAndSave = entry => {
    form.setFieldValue('entry', entry);
    saveAnswer(form.values.answer, entry);
  };

  const footer = (
    <>
      <ErrorNotice error={error} area="postings" />
      <Button
        label={t('question.confirm')}
        loading={Boolean(pendingAnswer?.answer)}
        disabled={isUnavailable || !hasAnswer}
        onPress={form.submitForm}
      />
      {hasAnswer ? null : (
        <Button
          variant="text"
          label={t('question.decline')}
          loading={Boolean(pendingAnswer)}
          disabled={isUnavailable}
          onPress={() => onAnswer({answer: null})}
        />
      )}
    </>
  );

  const canSkip = onSkipRest && !hasAnswer;

  return (
    <Screen
      title={t('question.title')}
      subtitle={t('question.position', {current, total})}
      headerRight={
        canSkip ? (
          <Button compact variant="text" label={t('question.skip')} onPress={onSkipRest} />
        ) : null
      }
      offlineMessage={t('offlineMessage')}
      footer={footer}>
      <StepProgress current={current} total={total} />
      <Card>
        <SectionLabel>{t('question.asksFor', {company})}</SectionLabel>
        <Notice tone="accent" title={question.requirement} />
        <PromptField
          prompt={question.prompt}
          form={form}
          name="answer"
          label={t('question.answerLabel')}
          placeholder={t('question.answerPlaceholder')}
        />
        <SelectField
          label={t('question.entryLabel')}
          placeholder={t('question.entryPlaceholder')}
          options={entryOptions}
          value={form.values.entry}
          onChange={entry => form.setFieldValue('entry', entry)}
        />
      </Card>
      {hasAnswer ? null : notice}
      <Hint>{t('question.hint')}</Hint>
      {onSkipRest ? <Hint icon="debug-step-over">{t('question.skipHint')}</Hint> : null}
      <OptionSheet
        visible={isChoosingEntry}
        title={t('question.entryLabel')}
        options={entryOptions}
        onSelect={chooseEntryAndSave}
        onClose={() => setIsChoosingEntry(false)}
      />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
