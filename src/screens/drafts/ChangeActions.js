import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';

function Question({message}) {
  const {t} = useTranslation('drafts');
  useAnnouncement(`${t('change.confirmTitle')} ${message}`);
  return (
    <Text color="textSecondary">
      <Text variant="bodyStrong">{`${t('change.confirmTitle')} `}</Text>
      {message}
    </Text>
  );
}

/** The buttons for one line. Key it by the line, so that a confirmation never carries over. */
export function ChangeActions({line, isSaving, hasNextLine, onDecide, onEdit, onContinue}) {
  const {t} = useTranslation('drafts');
  const [isConfirming, setIsConfirming] = useState(false);
  const editButton = (
    <Button variant="neutral" icon="pencil-outline" label={t('edit')} onPress={onEdit} />
  );
  const rejectProps = {
    label: t(line.originalText ? 'change.keepOriginal' : 'change.leaveOut'),
    onPress: () => onDecide({decision: 'rejected'}),
  };

  if (line.decision === 'edited' && line.needsCheck) {
    const confirmEdit = saveAsFact =>
      onDecide({decision: 'edited', editedText: line.editedText, isConfirmed: true, saveAsFact});
    return (
      <>
        <Question message={t('change.confirmEditMessage')} />
        <Button
          label={t('change.saveAsFact')}
          loading={isSaving}
          onPress={() => confirmEdit(true)}
        />
        <ButtonRow>
          {editButton}
          <Button
            variant="neutral"
            label={t('change.keepWording')}
            disabled={isSaving}
            onPress={() => confirmEdit(false)}
          />
        </ButtonRow>
      </>
    );
  }
  if (isConfirming && line.needsCheck) {
    // "Go back" takes the position of "Approve anyway", so that a double tap confirms nothing.
    return (
      <>
        <Question message={t('change.confirmMessage')} />
        <Button
          label={t('change.confirm')}
          onPress={() => onDecide({decision: 'approved', isConfirmed: true})}
        />
        <Button
          variant="neutral"
          label={t('change.goBack')}
          onPress={() => setIsConfirming(false)}
        />
      </>
    );
  }
  if (line.needsCheck) {
    return (
      <>
        <Button {...rejectProps} />
        <ButtonRow>
          {editButton}
          <Button
            variant="neutral"
            label={t('change.approveAnyway')}
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      </>
    );
  }
  if (line.decision === 'pending' && line.changeType !== 'unchanged') {
    return (
      <>
        <Button
          icon="check"
          label={t('change.approve')}
          onPress={() => onDecide({decision: 'approved'})}
        />
        <ButtonRow>
          {editButton}
          <Button variant="neutral" {...rejectProps} />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      <Button label={t(hasNextLine ? 'change.nextToReview' : 'done')} onPress={onContinue} />
      <ButtonRow>
        {editButton}
        {line.decision === 'pending' ? (
          <Button
            variant="neutral"
            label={t('change.leaveOut')}
            loading={isSaving}
            onPress={() => onDecide({decision: 'edited', editedText: ''})}
          />
        ) : (
          <Button
            variant="neutral"
            icon="undo"
            label={t('undo')}
            onPress={() => onDecide({decision: 'pending'})}
          />
        )}
      </ButtonRow>
    </>
  );
}
