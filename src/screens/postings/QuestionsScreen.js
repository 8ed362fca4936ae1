import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components';
import {useFactsQuery} from '../../queries/facts';
import {useAnswerQuestionMutation, usePostingQuery} from '../../queries/postings';
import {MotivationStep} from './MotivationStep';
import {QuestionStep} from './QuestionStep';

const REQUIRED_ANSWER_COUNT = 5;

export function QuestionsScreen({route}) {
  const {t} = useTranslation('postings');
  const {postingId, queuedUrl} = route.params;
  const postingQuery = usePostingQuery(postingId);
  const factsQuery = useFactsQuery();
  const [answeredCount, setAnsweredCount] = useState(0);
  const [hasSkipped, setHasSkipped] = useState(false);
  const answer = useAnswerQuestionMutation(postingId);
  const posting = postingQuery.data;

  if (!posting || !factsQuery.data) {
    return (
      <Screen title={t('question.title')}>
        <QueryState query={posting ? factsQuery : postingQuery}>{() => null}</QueryState>
      </Screen>
    );
  }

  const [question] = posting.questions;
  if (!question || hasSkipped) {
    return <MotivationStep posting={posting} queuedUrl={queuedUrl} />;
  }

  const saveAnswer = values =>
    answer.mutate(
      {questionId: question.id, ...values},
      {onSuccess: () => setAnsweredCount(count => count + 1)},
    );

  return (
    <QuestionStep
      key={question.id}
      question={question}
      company={posting.company}
      factBase={factsQuery.data}
      current={answeredCount + 1}
      total={answeredCount + posting.questions.length}
      pendingAnswer={answer.isPending ? answer.variables : null}
      error={answer.error}
      onAnswer={saveAnswer}
      onSkipRest={answeredCount >= REQUIRED_ANSWER_COUNT ? () => setHasSkipped(true) : null}
    />
  );
}
