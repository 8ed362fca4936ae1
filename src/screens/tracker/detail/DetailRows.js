import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTES_LENGTH} from '../../../api/limits';
import {ListCard, ListRow, TextSheet} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ROUTES} from '../../../navigation/routes';
import {useUpdateApplicationMutation} from '../../../queries/applications';
import {formatLongDate} from '../../../utils/calendarDates';
import {isUnsentStage, needsReview} from '../stages';
import {AppliedDateSheet} from './AppliedDateSheet';
import {DeadlineSheet} from './DeadlineSheet';

export function DetailRows({application}) {
  const {t} = useTranslation('tracker');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const notesMutation = useUpdateApplicationMutation(application.id);
  const [openSheet, setOpenSheet] = useState(null);
  const {stage, appliedAt, deadline, notes, readyDraftId} = application;
  const getOpener = sheet => (isOnline ? () => setOpenSheet(sheet) : undefined);
  const getSheetProps = sheet => ({
    visible: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  return (
    <>
      <ListCard>
        {isUnsentStage(stage) ? null : (
          <ListRow
            icon="send-outline"
            title={t('detail.appliedOn')}
            subtitle={appliedAt ? formatLongDate(appliedAt) : t('detail.addDate')}
            onPress={getOpener('appliedDate')}
          />
        )}
        <ListRow
          icon="calendar-clock-outline"
          title={t('detail.deadline')}
          subtitle={deadline ? formatLongDate(deadline) : t('detail.addDeadline')}
          onPress={getOpener('deadline')}
        />
        <ListRow
          icon="note-text-outline"
          title={t('detail.notes')}
          subtitle={notes || t('detail.addNotes')}
          onPress={getOpener('notes')}
        />
        {readyDraftId && !needsReview(application) ? (
          <ListRow
            icon="text-box-search-outline"
            title={t('detail.draft')}
            subtitle={t('detail.draftHint')}
            onPress={() => navigation.navigate(ROUTES.DraftReview, {draftId: readyDraftId})}
          />
        ) : null}
      </ListCard>
      <AppliedDateSheet application={application} stage={stage} {...getSheetProps('appliedDate')} />
      <DeadlineSheet application={application} {...getSheetProps('deadline')} />
      <TextSheet
        title={t('detail.notes')}
        initialText={notes}
        limit={MAX_NOTES_LENGTH}
        mutation={notesMutation}
        getVariables={text => ({notes: text})}
        inputProps={{multiline: true, placeholder: t('detail.notesPlaceholder')}}
        {...getSheetProps('notes')}
      />
    </>
  );
}
