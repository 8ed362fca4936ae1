import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Icon, UnderlineTabs} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {documentSelected} from '../../redux/draftReviewSlice';
import {useTheme} from '../../theme';
import {LetterTab} from './LetterTab';
import {ResumeTab} from './ResumeTab';
import {listLinesByDocument} from './reviewLines';

const Tabs = createBottomTabNavigator();
const DOCUMENTS_BY_ROUTE = {[ROUTES.ResumeTab]: 'resume', [ROUTES.LetterTab]: 'letter'};

function DocumentTabBar({draft, state, navigation}) {
  const {t} = useTranslation('drafts');
  const {colors} = useTheme();
  const linesByDocument = listLinesByDocument(draft);
  const options = state.routeNames.map(routeName => {
    const documentKind = DOCUMENTS_BY_ROUTE[routeName];
    const label = t(`review.${documentKind}`);
    const count = linesByDocument[documentKind].filter(line => line.needsCheck).length;
    return {
      value: routeName,
      label,
      accessibilityLabel: count > 0 ? t('review.tabWithChecks', {label, count}) : label,
      right: count > 0 ? <Icon name="alert" size={16} color="warning" /> : null,
    };
  });

  return (
    <UnderlineTabs
      options={options}
      value={state.routeNames[state.index]}
      onChange={routeName => navigation.navigate(routeName)}
      style={{backgroundColor: colors.surface}}
    />
  );
}

export function ReviewTabs({draft, canEdit}) {
  const dispatch = useDispatch();
  const renderTabBar = props => <DocumentTabBar draft={draft} {...props} />;
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, tabBarPosition: 'top'}}
      screenListeners={({route}) => ({
        focus: () => dispatch(documentSelected(DOCUMENTS_BY_ROUTE[route.name])),
      })}>
      <Tabs.Screen name={ROUTES.ResumeTab}>
        {() => <ResumeTab draft={draft} canEdit={canEdit} />}
      </Tabs.Screen>
      <Tabs.Screen name={ROUTES.LetterTab}>{() => <LetterTab draft={draft} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
