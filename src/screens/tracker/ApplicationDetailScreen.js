import {Screen} from '../../components';

export const ApplicationDetailScreen = () => <Screen title="ApplicationDetail" />;
