import {Screen} from '../../components';

export const TrackerScreen = () => <Screen title="Tracker" />;
