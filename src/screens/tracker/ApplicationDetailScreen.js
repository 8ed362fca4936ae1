import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, HeaderIconButton, QueryState, Screen, Text} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useApplicationQuery, useApplicationsQuery} from '../../queries/applications';
import {spacing} from '../../theme';
import {DocumentCards} from '../documents/DocumentCards';
import {ContactLog} from '../outreach/ContactLog';
import {OutreachCard} from '../outreach/OutreachCard';
import {RefusedEdits} from '../outreach/RefusedEdits';
import {DeleteApplication} from './detail/DeleteApplication';
import {DetailRows} from './detail/DetailRows';
import {StageCard} from './detail/StageCard';

function SectionHeading({children}) {
  return (
    <Text role="heading" variant="title" style={styles.heading}>
      {children}
    </Text>
  );
}

export function ApplicationDetailScreen({navigation, route}) {
  const {applicationId} = route.params;
  const {t} = useTranslation('tracker');
  const detailQuery = useApplicationQuery(applicationId);
  const {data: summaries} = useApplicationsQuery();
  // The tracker's row fills the top of the screen until the detail is loaded.
  const application = detailQuery.data ?? summaries?.find(({id}) => id === applicationId);
  const showTracker = () => navigation.popTo(ROUTES.Tabs, {screen: ROUTES.Tracker});

  if (detailQuery.error?.status === 404) {
    return (
      <Screen title={t('detail.title')}>
        <RefusedEdits />
        <EmptyState illustration="search" title={t('detail.deletedTitle')}>
          <Button label={t('detail.backToTracker')} onPress={showTracker} />
        </EmptyState>
      </Screen>
    );
  }

  const postingButton = application?.url ? (
    <HeaderIconButton
      icon="open-in-new"
      label={t('detail.openPosting')}
      onPress={() =>
        navigation.navigate(ROUTES.PostingWebView, {
          url: application.url,
          title: application.company,
        })
      }
    />
  ) : null;

  return (
    <Screen
      key={applicationId}
      title={application?.company ?? t('detail.title')}
      subtitle={application?.title}
      headerRight={postingButton}
      offlineMessage={t('detail.offline')}>
      {application ? (
        <>
          <StageCard application={application} />
          <DocumentCards application={application} />
        </>
      ) : null}
      <QueryState query={detailQuery}>
        {detail => (
          <>
            <SectionHeading>{t('outreach:title')}</SectionHeading>
            <OutreachCard application={detail} />
            <RefusedEdits />
            <ContactLog application={detail} />
            <SectionHeading>{t('detail.heading')}</SectionHeading>
            <DetailRows application={detail} />
            <DeleteApplication application={detail} onDeleted={showTracker} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.sm},
});
