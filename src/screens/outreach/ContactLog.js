import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Divider, Hint, SectionLabel, Text, useSnackbar} from '../../components';
import {useContactLog} from '../../queries/contacts';
import {spacing} from '../../theme';
import {getToday} from '../../utils/calendarDates';
import {createRandomId} from '../../utils/createRandomId';
import {ContactRow} from './ContactRow';
import {ContactSheet} from './ContactSheet';

const getSortKey = ({contact}) => `${contact.contactedOn} ${contact.name} ${contact.id}`;

const createContact = () => ({
  id: createRandomId(),
  name: '',
  connection: 'alumni',
  contactedOn: getToday(),
  replied: false,
});

export function ContactLog({application}) {
  const {t} = useTranslation('outreach');
  const {showSnackbar} = useSnackbar();
  const {entries, isQueueWaiting, queuedEditCount, saveContact, deleteContact} =
    useContactLog(application);
  const [editor, setEditor] = useState(null);
  const sortedEntries = [...entries].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );

  const openEditor = (contact, {isNew = false} = {}) =>
    setEditor({contact, isNew, isVisible: true});
  const closeEditor = () => setEditor(current => ({...current, isVisible: false}));
  const saveAndClose = contact => {
    saveContact(contact);
    closeEditor();
  };
  const deleteAndClose = () => {
    const {contact} = editor;
    deleteContact(contact);
    closeEditor();
    showSnackbar(t('contacts.deleted', {name: contact.name}), {onUndo: () => saveContact(contact)});
  };

  const addButton = (
    <Button
      compact
      variant="text"
      icon="plus"
      label={t('add')}
      accessibilityLabel={t('contacts.add')}
      onPress={() => openEditor(createContact(), {isNew: true})}
    />
  );

  return (
    <Card padded={false} style={styles.card}>
      <SectionLabel right={addButton} style={styles.label}>
        {t('contacts.label')}
      </SectionLabel>
      {entries.length === 0 ? (
        <Text color="textSecondary" style={styles.message}>
          {t('contacts.empty')}
        </Text>
      ) : null}
      {sortedEntries.map(({contact, isPending}, index) => (
        <Fragment key={contact.id}>
          {index > 0 ? <Divider /> : null}
          <ContactRow
            contact={contact}
            isPending={isPending && isQueueWaiting}
            onEdit={() => openEditor(contact)}
            onToggleReplied={() => saveContact({...contact, replied: !contact.replied})}
          />
        </Fragment>
      ))}
      {isQueueWaiting && queuedEditCount > 0 ? (
        <Hint icon="cloud-sync-outline" style={styles.message}>
          {t('contacts.queued', {count: queuedEditCount})}
        </Hint>
      ) : null}
      {editor ? (
        <ContactSheet
          contact={editor.contact}
          visible={editor.isVisible}
          onSave={saveAndClose}
          onDelete={editor.isNew ? undefined : deleteAndClose}
          onClose={closeEditor}
          onClosed={() => setEditor(null)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  label: {marginRight: -spacing.sm},
  message: {marginBottom: spacing.md},
});
