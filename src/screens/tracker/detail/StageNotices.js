import {useTranslation} from 'react-i18next';
import {Hint, Notice} from '../../../components';
import {getCardStatuses} from '../applicationStatus';
import {formatStatus} from '../formatStatus';
import {CLOSED_STAGES, getOpenDeadline, getOpenFollowUpDate, STAGE_TONES} from '../stages';
import {useReminderAccess} from './useReminderAccess';

export function StageNotices({application, today}) {
  const {t} = useTranslation('tracker');
  const {areRemindersOff} = useReminderAccess();
  const {stage, appliedAt} = application;
  const [mainStatus, deadlineStatus] = getCardStatuses(application, today);
  const isClosed = CLOSED_STAGES.includes(stage);
  const texts = [
    isClosed && t(`stages.${stage}`),
    stage === 'applied' && formatStatus(t, {key: 'applied', date: appliedAt}),
    formatStatus(t, mainStatus),
  ];
  const reminderDate = getOpenFollowUpDate(application) ?? getOpenDeadline(application);

  return (
    <>
      <Notice
        tone={mainStatus.color ?? (isClosed ? 'neutral' : STAGE_TONES[stage])}
        icon={mainStatus.icon}
        message={texts.filter(Boolean).join(' · ')}
      />
      {stage === 'approved' ? <Hint>{t('stage.howToApply')}</Hint> : null}
      {deadlineStatus ? (
        <Notice
          tone={deadlineStatus.color}
          icon={deadlineStatus.icon}
          message={formatStatus(t, deadlineStatus)}
        />
      ) : null}
      {areRemindersOff && reminderDate > today ? (
        <Hint icon="bell-off-outline">{t('stage.remindersOff')}</Hint>
      ) : null}
    </>
  );
}
