import {Screen} from '../../components';

export const DraftingScreen = () => <Screen title="Drafting" />;
