import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {MAX_NAME_LENGTH} from '../../api/limits';
import {
  Button,
  ButtonRow,
  Card,
  Hint,
  Notice,
  SegmentedControl,
  SelectField,
  TextSheet,
  useSnackbar,
} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery, useUpdateAccountMutation} from '../../queries/account';
import {useFactsQuery} from '../../queries/facts';
import {
  buildPeopleSearchUrl,
  CONNECTIONS,
  getConnectionOptions,
  getOrganizations,
} from './connections';
import {OutreachNote} from './OutreachNote';

function OrganizationPrompt({connection, onAddSchool}) {
  const {t} = useTranslation('outreach');
  const navigation = useNavigation();
  const [key, onPress] =
    connection === 'alumni'
      ? ['school', onAddSchool]
      : ['employer', () => navigation.popTo(ROUTES.Tabs, {screen: ROUTES.Facts})];
  return (
    <Notice tone="accent" icon="information-outline" message={t(`${key}.prompt`)}>
      <Button compact variant="outline" label={t(`${key}.add`)} onPress={onPress} />
    </Notice>
  );
}

export function OutreachCard({application}) {
  const {t} = useTranslation('outreach');
  const {showSnackbar} = useSnackbar();
  const {data: account} = useAccountQuery();
  const {data: factBase} = useFactsQuery();
  const accountMutation = useUpdateAccountMutation();
  const [connection, setConnection] = useState('alumni');
  const [selections, setSelections] = useState({});
  const [isAddingSchool, setIsAddingSchool] = useState(false);

  const organizations = getOrganizations({account, factBase, company: application.company});
  const getOrganization = type =>
    organizations[type].find(name => name === selections[type]) ?? organizations[type][0];
  const organization = getOrganization(connection);
  const note = application.outreachNotes.find(item => item.connection === connection);

  const openPeopleSearch = type => {
    setConnection(type);
    if (getOrganization(type)) {
      Linking.openURL(buildPeopleSearchUrl(application.company, getOrganization(type))).catch(() =>
        showSnackbar(t('searchFailed')),
      );
    } else {
      setIsAddingSchool(type === 'alumni');
    }
  };

  return (
    <Card>
      <SegmentedControl
        label={t('connection')}
        options={getConnectionOptions(t)}
        value={connection}
        onChange={setConnection}
      />
      {organizations[connection].length > 1 ? (
        <SelectField
          label={t(`organization.${connection}`)}
          options={organizations[connection].map(name => ({value: name, label: name}))}
          value={organization}
          onChange={name => setSelections({...selections, [connection]: name})}
        />
      ) : null}
      {factBase && !organization ? (
        <OrganizationPrompt connection={connection} onAddSchool={() => setIsAddingSchool(true)} />
      ) : null}
      {note ? (
        <OutreachNote applicationId={application.id} note={note} organization={organization} />
      ) : (
        <Hint icon="message-text-outline">{t('note.missing')}</Hint>
      )}
      <ButtonRow>
        {CONNECTIONS.map(type => (
          <Button
            key={type}
            compact
            variant="tonal"
            label={t(`search.${type}`)}
            onPress={() => openPeopleSearch(type)}
          />
        ))}
      </ButtonRow>
      <Hint icon="lock-outline">{t('privacy')}</Hint>
      <TextSheet
        isRequired
        visible={isAddingSchool}
        title={t('school.add')}
        initialText=""
        limit={MAX_NAME_LENGTH}
        mutation={accountMutation}
        getVariables={school => ({school})}
        inputProps={{
          label: t('school.label'),
          placeholder: t('school.placeholder'),
          autoCapitalize: 'words',
        }}
        onClose={() => setIsAddingSchool(false)}
      />
    </Card>
  );
}
