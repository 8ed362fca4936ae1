import {Screen} from '../../components';

export const DraftQueueScreen = () => <Screen title="DraftQueue" />;
