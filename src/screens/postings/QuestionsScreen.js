import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState, Screen, useSnackbar} from '../../components';
import {useFactsQuery} from '../../queries/facts';
import {
  useAnswerQuestionMutation,
  usePostingQuery,
  useReopenQuestionMutation,
} from '../../queries/postings';
import {DeclinedNotice} from './DeclinedNotice';
import {MotivationStep} from './MotivationStep';
import {QuestionStep} from './QuestionStep';

const REQUIRED_ANSWER_COUNT = 5;

export function QuestionsScreen({route}) {
  const {t} = useTranslation('postings');
  const {postingId, queuedUrl} = route.params;
  const postingQuery = usePostingQuery(postingId);
  const factsQuery = useFactsQuery();
  const [answers, setAnswers] = useState([]);
  const [hasSkipped, setHasSkipped] = useState(false);
  const answer = useAnswerQuestionMutation(postingId);
  const reopen = useReopenQuestionMutation(postingId);
  const {showError} = useSnackbar();
  const posting = postingQuery.data;

  if (!posting || !factsQuery.data) {
    return (
      <Screen title={t('question.title')}>
        <QueryState query={posting ? factsQuery : postingQuery}>{() => null}</QueryState>
      </Screen>
    );
  }

  const lastAnswer = answers[answers.length - 1];
  const undoLastAnswer = () =>
    reopen.mutate(lastAnswer.question, {
      onSuccess: () => setAnswers(saved => saved.filter(other => other !== lastAnswer)),
      onError: error => showError(error),
    });
  const declinedNotice = lastAnswer?.isDeclined ? (
    <DeclinedNotice
      subject={lastAnswer.question.subject}
      isUndoing={reopen.isPending}
      onUndo={undoLastAnswer}
    />
  ) : null;

  const [question] = posting.questions;
  if (!question || hasSkipped) {
    return (
      <MotivationStep
        posting={posting}
        queuedUrl={queuedUrl}
        notice={hasSkipped ? null : declinedNotice}
      />
    );
  }

  const saveAnswer = values =>
    answer.mutate(
      {questionId: question.id, ...values},
      {onSuccess: () => setAnswers(saved => [...saved, {question, isDeclined: !values.answer}])},
    );

  return (
    <QuestionStep
      key={question.id}
      question={question}
      company={posting.company}
      factBase={factsQuery.data}
      current={answers.length + 1}
      total={answers.length + posting.questions.length}
      pendingAnswer={answer.isPending ? answer.variables : null}
      error={answer.error}
      notice={declinedNotice}
      onAnswer={saveAnswer}
      onSkipRest={answers.length >= REQUIRED_ANSWER_COUNT ? () => setHasSkipped(true) : null}
    />
  );
}
