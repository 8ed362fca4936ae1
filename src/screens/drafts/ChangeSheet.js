import {useIsFocused} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, ErrorNotice, FormTextField, IconButton, Sheet} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ChangeActions} from './ChangeActions';
import {ChangeDetails, CitedFacts, FindingsNotice} from './ChangeDetails';
import {createStatementSchema} from './createStatementSchema';
import {PromptRow} from './PromptRow';
import {getDisplayText, getLineStatus, listLinesByDocument} from './reviewLines';
import {useLineReview} from './useLineReview';

/** Return the changed lines of the document that `line` belongs to, and its index among them. */
function locateLine(draft, line) {
  const documentKind = line?.section === 'letter' ? 'letter' : 'resume';
  const changes = listLinesByDocument(draft)[documentKind].filter(getLineStatus);
  return {changes, index: changes.findIndex(({id}) => id === line?.id)};
}

function StepButtons({changes, index, onSelect}) {
  const {t} = useTranslation('drafts');
  const renderButton = (icon, label, line) => (
    <IconButton
      icon={icon}
      size={28}
      label={label}
      disabled={!line}
      onPress={() => onSelect(line.id)}
    />
  );
  return (
    <>
      {renderButton('chevron-left', t('change.previous'), changes[index - 1])}
      {renderButton('chevron-right', t('change.next'), changes[index + 1])}
    </>
  );
}

export function ChangeSheet({draft, canEdit}) {
  const {t} = useTranslation('drafts');
  const review = useLineReview(draft);
  // The stack can hold two review screens, which share the selected line.
  const isFocused = useIsFocused();
  const {line, nextLine, lastDecision} = review;
  const [isEditing, setIsEditing] = useState(false);
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: createStatementSchema(t, t('change.emptyText')),
    onSubmit: async ({text}) => {
      const editedText = text.trim().replace(/\s+/g, ' ');
      const savedLine = await review.decideLine({decision: 'edited', editedText});
      if (savedLine) {
        setIsEditing(false);
      }
    },
  });
  const {changes, index} = locateLine(draft, line);
  const titleKey = line?.section === 'letter' ? 'change.sentenceTitle' : 'change.title';
  const title =
    index < 0
      ? t('change.unchangedTitle')
      : t(titleKey, {number: index + 1, total: changes.length});
  useAnnouncement(review.isOpen ? title : null);

  const closeSheet = () => review.selectLine(null);
  const resetSheet = () => {
    setIsEditing(false);
    review.resetReview();
  };
  const startEditing = () => {
    form.resetForm({values: {text: getDisplayText(line)}});
    setIsEditing(true);
  };

  const renderActions = () => {
    if (isEditing) {
      return (
        <ButtonRow>
          <Button variant="neutral" label={t('cancel')} onPress={() => setIsEditing(false)} />
          <Button label={t('save')} loading={form.isSubmitting} onPress={() => form.submitForm()} />
        </ButtonRow>
      );
    }
    return canEdit ? (
      <ChangeActions
        key={`${line.id}:${line.decision}`}
        line={line}
        isSaving={review.isSavingEdit}
        hasNextLine={Boolean(nextLine)}
        onDecide={review.decideLine}
        onEdit={startEditing}
        onContinue={() => review.selectLine(nextLine?.id ?? null)}
      />
    ) : (
      <Button variant="tonal" label={t('done')} onPress={closeSheet} />
    );
  };

  const footer = line && (
    <>
      <ErrorNotice title={t('change.notSaved')} error={review.error} area="drafts" />
      {lastDecision && !isEditing ? (
        <PromptRow
          icon="check"
          color="textSecondary"
          message={t(`change.lastDecision.${lastDecision.decision}`)}
          actionLabel={t('undo')}
          onAction={review.undoLastDecision}
        />
      ) : null}
      {renderActions()}
    </>
  );

  return (
    <Sheet
      visible={review.isOpen && isFocused}
      title={isEditing ? t('change.editTitle') : title}
      headerRight={
        isEditing || index < 0 ? null : (
          <StepButtons changes={changes} index={index} onSelect={review.selectLine} />
        )
      }
      footer={footer}
      hasUnsavedEdits={isEditing && form.dirty}
      onClose={closeSheet}
      onClosed={review.isOpen ? undefined : resetSheet}>
      {line && isEditing ? (
        <>
          <FindingsNotice line={line} />
          <FormTextField
            multiline
            autoFocus
            form={form}
            name="text"
            label={t('change.field')}
            hint={t('change.fieldHint')}
          />
          <CitedFacts line={line} facts={draft.facts} />
        </>
      ) : null}
      {line && !isEditing ? <ChangeDetails line={line} facts={draft.facts} /> : null}
    </Sheet>
  );
}
