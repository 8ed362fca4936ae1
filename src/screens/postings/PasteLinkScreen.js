import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Button,
  CreditPill,
  DiscardSheet,
  ErrorNotice,
  Notice,
  Screen,
  SkeletonCards,
} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnsavedEditsGuard} from '../../hooks/useUnsavedEditsGuard';
import {getErrorMessage} from '../../locales';
import {ROUTES} from '../../navigation/routes';
import {useDraftQueue} from '../../queries/draftQueue';
import {usePostingQuery, useReadPostingMutation} from '../../queries/postings';
import {ConsentSheet} from './ConsentSheet';
import {DraftButton} from './DraftButton';
import {LinkField} from './LinkField';
import {PasteLinkIntro} from './PasteLinkIntro';
import {PostingDetailsSheet} from './PostingDetailsSheet';
import {PostingPreview} from './PostingPreview';
import {PostingTextField} from './PostingTextField';
import {ReadFailure} from './ReadFailure';
import {useStartDraft} from './useStartDraft';

const INPUT_ERROR_STATUS = 422;

export function PasteLinkScreen({navigation, route}) {
  const {t} = useTranslation('postings');
  const {url: initialUrl, fromQueue, startedCompany} = route.params ?? {};
  const queuedUrl = fromQueue ? initialUrl : undefined;
  const isOnline = useIsOnline();
  const queue = useDraftQueue();
  const [url, setUrl] = useState(initialUrl ?? '');
  // Null while the user gives a link rather than the posting's text.
  const [text, setText] = useState(null);
  // The link of a failed read stays with the pasted text, so that the application can open it.
  const [failedUrl, setFailedUrl] = useState(null);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const read = useReadPostingMutation();
  const {data: posting} = usePostingQuery(read.data?.posting?.id);
  const draft = useStartDraft({posting, queuedUrl});
  const {discardSheetProps} = useUnsavedEditsGuard(Boolean(text) && !posting);
  const isTextMode = text !== null;
  const isAwaitingLink = !isTextMode && !read.data && !read.isPending;
  const failedOutcome = read.data && !read.data.posting ? read.data.outcome : null;
  const inputError = read.error?.status === INPUT_ERROR_STATUS ? read.error : null;
  const inputErrorMessage = inputError ? getErrorMessage(inputError, 'postings') : undefined;
  const {mutate: readPosting} = read;
  useAnnouncement(read.isPending ? t('reading') : posting && t('previewReady'));

  useEffect(() => {
    if (initialUrl) {
      readPosting({url: initialUrl});
    }
  }, [initialUrl, readPosting]);

  const readInput = (link = url) => {
    if (isOnline && (text ?? link).trim()) {
      Keyboard.dismiss();
      readPosting(isTextMode ? {text, url: failedUrl} : {url: link});
    }
  };

  const changeInput = setValue => value => {
    setValue(value);
    read.reset();
  };

  const switchToText = () => {
    setFailedUrl(failedOutcome ? url : null);
    changeInput(setText)('');
  };

  const openQuestions = () =>
    navigation.navigate(ROUTES.Questions, {postingId: posting.id, queuedUrl});

  const isComplete = Boolean(posting?.title && posting.company);

  const handleDraftPress = () => {
    if (!posting) {
      readInput();
    } else if (!isComplete) {
      setIsEditingDetails(true);
    } else if (posting.questions.length > 0) {
      openQuestions();
    } else {
      draft.start();
    }
  };

  const removeFromQueue = () => {
    queue.removeRole(queuedUrl);
    navigation.goBack();
  };

  const footer = (
    <DraftButton
      label={t(posting?.existingApplicationId ? 'draftAgain' : 'draft')}
      caption={t(posting ? 'draftIncludes' : 'previewFirst')}
      error={draft.error}
      loading={read.isPending || draft.isPending}
      disabled={!(text ?? url).trim()}
      onPress={handleDraftPress}
    />
  );

  return (
    <Screen
      title={t(fromQueue ? 'queuedTitle' : isTextMode ? 'text.title' : 'title')}
      subtitle={fromQueue ? t('queueCount', {count: queue.roles.length}) : undefined}
      headerRight={<CreditPill />}
      offlineMessage={t('offlineMessage')}
      footer={footer}>
      {startedCompany ? (
        <Notice tone="success" message={t('draftStarted', {company: startedCompany})} />
      ) : null}
      {isTextMode && !posting ? (
        <PostingTextField
          value={text}
          error={failedOutcome ? t('text.unreadable') : inputErrorMessage}
          onChange={changeInput(setText)}
          onUseLink={fromQueue ? null : () => changeInput(setText)(null)}
        />
      ) : null}
      {isTextMode || fromQueue ? null : (
        <LinkField
          value={url}
          error={inputErrorMessage}
          onChange={changeInput(setUrl)}
          onSubmit={readInput}
        />
      )}
      <ErrorNotice
        error={inputError && (isTextMode || !fromQueue) ? null : read.error}
        area="postings"
      />
      {read.isPending ? <SkeletonCards count={1} lineCount={6} /> : null}
      {posting ? (
        <PostingPreview
          posting={posting}
          onEditDetails={() => setIsEditingDetails(true)}
          onAddMotivation={isComplete && posting.questions.length === 0 ? openQuestions : null}
        />
      ) : null}
      {posting && isTextMode ? (
        <Button variant="text" label={t('text.edit')} onPress={() => read.reset()} />
      ) : null}
      {!isTextMode && failedOutcome ? (
        <ReadFailure outcome={failedOutcome} onPasteText={switchToText} />
      ) : null}
      {isAwaitingLink && !fromQueue ? <PasteLinkIntro onPasteText={switchToText} /> : null}
      {isAwaitingLink && fromQueue && read.isError ? (
        <Button
          variant="outline"
          label={t('retry')}
          disabled={!isOnline}
          onPress={() => readInput()}
        />
      ) : null}
      {fromQueue && !text && !read.isPending ? (
        <Button variant="text" label={t('removeFromQueue')} onPress={removeFromQueue} />
      ) : null}
      {posting ? (
        <PostingDetailsSheet
          visible={isEditingDetails}
          posting={posting}
          onClose={() => setIsEditingDetails(false)}
        />
      ) : null}
      <ConsentSheet {...draft.consentSheetProps} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
