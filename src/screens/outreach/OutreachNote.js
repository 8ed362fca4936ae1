import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  CharacterCounter,
  Hint,
  Notice,
  SectionLabel,
  Text,
  TextSheet,
  useSnackbar,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useEditOutreachNoteMutation} from '../../queries/applications';
import {useServices} from '../../services/ServicesContext';
import {useThemedStyles} from '../../theme';
import {fillNote, MAX_NOTE_LENGTH, NAME_SLOT, SLOTS} from './connections';

export function OutreachNote({applicationId, note, organization}) {
  const {t} = useTranslation('outreach');
  const styles = useThemedStyles(createStyles);
  const {clipboard} = useServices();
  const {showSnackbar} = useSnackbar();
  const isOnline = useIsOnline();
  const mutation = useEditOutreachNoteMutation(applicationId);
  const [isEditing, setIsEditing] = useState(false);
  const {connection, findings} = note;
  const filledText = fillNote(note.text, connection, organization);

  const copyNote = () =>
    clipboard.setText(filledText).then(
      () => showSnackbar(t(filledText.includes(NAME_SLOT) ? 'note.copiedWithName' : 'note.copied')),
      () => showSnackbar(t('note.copyFailed')),
    );

  const actions = (
    <>
      <Button
        compact
        variant="text"
        icon="pencil-outline"
        label={t('edit')}
        accessibilityLabel={t('note.edit')}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
      />
      <Button
        compact
        variant="text"
        icon="content-copy"
        label={t('copy')}
        accessibilityLabel={t('note.copy')}
        onPress={copyNote}
      />
    </>
  );

  return (
    <View style={styles.note}>
      <SectionLabel right={actions} style={styles.label}>
        {t('note.label')}
      </SectionLabel>
      <View style={styles.textBox}>
        <Text>{filledText}</Text>
        <CharacterCounter count={filledText.length} limit={MAX_NOTE_LENGTH} />
      </View>
      {filledText.length > MAX_NOTE_LENGTH ? (
        <Hint color="error">{t('note.tooLong', {limit: MAX_NOTE_LENGTH})}</Hint>
      ) : null}
      {findings.length > 0 ? (
        <Notice
          tone="warning"
          title={t('note.checkThis')}
          message={findings.map(({message}) => message).join(' ')}
        />
      ) : null}
      <TextSheet
        isRequired
        visible={isEditing}
        title={t('note.label')}
        initialText={note.text}
        limit={MAX_NOTE_LENGTH}
        countCharacters={text => fillNote(text, connection, organization).length}
        mutation={mutation}
        getVariables={text => ({connection, text})}
        inputProps={{
          multiline: true,
          hint: organization && t('note.slotHint', {slot: SLOTS[connection], organization}),
        }}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}

const createStyles = ({colors, radii, spacing}) => ({
  note: {gap: spacing.sm},
  label: {columnGap: 0, marginVertical: -spacing.sm, marginRight: -spacing.sm},
  textBox: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
});
