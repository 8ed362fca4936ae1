import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Card, SectionLabel, SegmentedControl} from '../../components';
import {useUpdateAccountMutation} from '../../queries/account';
import {appearanceChanged, selectAppearance} from '../../redux/appearanceSlice';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceCard() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const currentAppearance = useSelector(selectAppearance);
  const updateAccount = useUpdateAccountMutation();

  const changeAppearance = appearance => {
    dispatch(appearanceChanged(appearance));
    // The device keeps the choice. The account's copy only seeds the next sign-in.
    updateAccount.mutate({appearance});
  };

  return (
    <Card>
      <SectionLabel>{t('appearance.label')}</SectionLabel>
      <SegmentedControl
        label={t('appearance.label')}
        options={APPEARANCES.map(value => ({value, label: t(`appearance.${value}`)}))}
        value={currentAppearance}
        onChange={changeAppearance}
      />
    </Card>
  );
}
