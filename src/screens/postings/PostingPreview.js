import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Divider,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  RoleHeading,
} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme';
import {RequirementList} from './RequirementList';

export function PostingPreview({posting, onEditDetails, onAddMotivation}) {
  const {t} = useTranslation('postings');
  const navigation = useNavigation();
  const {title, company, url, existingApplicationId: applicationId} = posting;

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('details.edit')}
      onPress={onEditDetails}
      style={styles.editButton}
    />
  );

  return (
    <>
      {applicationId ? (
        <Notice tone="warning" title={t('duplicate.title')} message={t('duplicate.message')}>
          <Button
            compact
            variant="neutral"
            label={t('duplicate.open')}
            onPress={() => navigation.navigate(ROUTES.ApplicationDetail, {applicationId})}
          />
        </Notice>
      ) : null}
      <Card>
        <RoleHeading
          variant="title"
          title={title || t('details.missingTitle')}
          company={company || t('details.missingCompany')}
          location={posting.location}
          right={editButton}
        />
        <Divider />
        <RequirementList
          requirements={posting.requirements}
          questionCount={posting.questions.length}
        />
      </Card>
      {onAddMotivation || url ? (
        <ListCard>
          {onAddMotivation ? (
            <ListRow
              icon="message-text-outline"
              title={t('motivation.title')}
              subtitle={posting.motivation || t('motivation.summary')}
              onPress={onAddMotivation}
            />
          ) : null}
          {url ? (
            <ListRow
              icon="web"
              title={t('viewPosting')}
              onPress={() => navigation.navigate(ROUTES.PostingWebView, {url, title: company})}
            />
          ) : null}
        </ListCard>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: {marginRight: -spacing.md},
});
