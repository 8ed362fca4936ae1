import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice, SegmentedControl, useSnackbar} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useSetLayoutMutation} from '../../queries/draftReview';
import {DocumentScrollView} from './DocumentScrollView';
import {KeywordCoverage} from './KeywordCoverage';
import {ResumeSection} from './ResumeSection';
import {indexLinesById} from './reviewLines';

export function ResumeTab({draft, canEdit}) {
  const {t} = useTranslation('drafts');
  const navigation = useNavigation();
  const {showError} = useSnackbar();
  const layoutMutation = useSetLayoutMutation(draft.id);
  const {header, resumes} = draft.documents;
  const {sections, coveredKeywords, missingKeywords} = resumes[draft.layout];
  const linesById = indexLinesById(draft.resumeLines);

  return (
    <DocumentScrollView>
      <SegmentedControl
        onPage
        label={t('review.layout')}
        options={Object.keys(resumes).map(value => ({value, label: t(`review.layouts.${value}`)}))}
        value={draft.layout}
        disabled={!canEdit}
        onChange={layout => layoutMutation.mutate(layout, {onError: error => showError(error)})}
      />
      <KeywordCoverage coveredKeywords={coveredKeywords} missingKeywords={missingKeywords} />
      {!header.fullName && draft.isEditable ? (
        <Notice tone="warning" message={t('review.missingName')}>
          <Button
            compact
            variant="neutral"
            label={t('review.addName')}
            onPress={() => navigation.navigate(ROUTES.Profile)}
          />
        </Notice>
      ) : null}
      {sections.map(section => (
        <ResumeSection key={section.kind} section={section} linesById={linesById} />
      ))}
    </DocumentScrollView>
  );
}
