import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Card, OptionSheet} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {hasActiveDraft} from '../../../queries/applications';
import {getDraftRoute} from '../applicationStatus';
import {isFollowUpDue, isUnsentStage, needsReview, STAGES} from '../stages';
import {useToday} from '../useToday';
import {AppliedDateSheet} from './AppliedDateSheet';
import {StageNotices} from './StageNotices';
import {StageStepper} from './StageStepper';
import {useStageChange} from './useStageChange';

const NEXT_STAGES = {applied: 'interviewing', interviewing: 'offer'};

function DraftButton({application, route}) {
  const {t} = useTranslation('tracker');
  const navigation = useNavigation();
  const endedKey = needsReview(application) ? 'stage.review' : 'stage.showEndedDraft';
  return (
    <Button
      label={t(hasActiveDraft(application) ? 'stage.showProgress' : endedKey)}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

// The draft's approval decides between "drafted" and "approved", so only one is offered.
function getStageOptions(t, {stage: currentStage, isApproved}) {
  const excludedStage = isApproved ? 'drafted' : 'approved';
  return STAGES.filter(stage => stage !== excludedStage).map(stage => ({
    value: stage,
    label: t(`stages.${stage}`),
    description:
      isUnsentStage(stage) && !isUnsentStage(currentStage) ? t('stage.reopenHint') : null,
  }));
}

export function StageCard({application}) {
  const {t} = useTranslation('tracker');
  const today = useToday();
  const isOnline = useIsOnline();
  const {mutation, changeStage} = useStageChange(application);
  const [openSheet, setOpenSheet] = useState(null);
  const [needsAppliedDate, setNeedsAppliedDate] = useState(false);
  const {stage} = application;
  const draftRoute = getDraftRoute(application);
  const closeSheet = () => setOpenSheet(null);

  const selectStage = selectedStage => {
    if (selectedStage === 'applied' && !application.appliedAt) {
      setNeedsAppliedDate(true);
    } else if (selectedStage !== stage) {
      changeStage({stage: selectedStage});
    }
  };
  const openDateSheetIfNeeded = () => {
    setOpenSheet(needsAppliedDate ? 'appliedDate' : null);
    setNeedsAppliedDate(false);
  };

  const getNextAction = () => {
    if (isUnsentStage(stage)) {
      const variant = draftRoute ? 'tonal' : 'primary';
      return {variant, label: t('stage.markApplied'), onPress: () => setOpenSheet('appliedDate')};
    }
    if (isFollowUpDue(application, today)) {
      return {
        label: t('stage.markFollowedUp'),
        onPress: () => changeStage({stage, hasFollowedUp: true}),
      };
    }
    const nextStage = NEXT_STAGES[stage];
    return (
      nextStage && {
        variant: 'tonal',
        label: t(`stage.moveTo.${nextStage}`),
        onPress: () => selectStage(nextStage),
      }
    );
  };
  const nextAction = getNextAction();
  const isDisabled = !isOnline || mutation.isPending;

  return (
    <>
      <Card>
        <StageStepper application={application} />
        <StageNotices application={application} today={today} />
        {draftRoute ? <DraftButton application={application} route={draftRoute} /> : null}
        {hasActiveDraft(application) ? null : (
          <ButtonRow>
            {nextAction ? <Button compact disabled={isDisabled} {...nextAction} /> : null}
            <Button
              compact
              variant="neutral"
              label={t('stage.change')}
              disabled={isDisabled}
              onPress={() => setOpenSheet('stages')}
            />
          </ButtonRow>
        )}
      </Card>
      <OptionSheet
        visible={openSheet === 'stages'}
        title={t('stage.change')}
        options={getStageOptions(t, application)}
        value={stage}
        onSelect={selectStage}
        onClose={closeSheet}
        onClosed={openDateSheetIfNeeded}
      />
      <AppliedDateSheet
        application={application}
        stage="applied"
        visible={openSheet === 'appliedDate'}
        onClose={closeSheet}
      />
    </>
  );
}
