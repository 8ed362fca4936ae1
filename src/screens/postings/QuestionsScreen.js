import {Screen} from '../../components';

export const QuestionsScreen = () => <Screen title="Questions" />;
