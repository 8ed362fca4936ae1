import {Screen} from '../../components';
import {useApplicationsQuery} from '../../queries/applications';
import {DocumentCards} from '../documents/DocumentCards';

export function ApplicationDetailScreen({route}) {
  const {data: applications} = useApplicationsQuery();
  const application = applications?.find(({id}) => id === route.params.applicationId);
  return (
    <Screen title={application?.company} subtitle={application?.title}>
      {application ? <DocumentCards application={application} /> : null}
    </Screen>
  );
}
