import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Hint, ListCard, ListRow, SectionLabel, useSnackbar} from '../../components';
import {useDeclinedSkillsQuery, useDeleteDeclinedSkillMutation} from '../../queries/facts';
import {spacing} from '../../theme';

/** The remembered "I don't have this" answers. Renders nothing while there are none. */
export function DeclinedSkills() {
  const {t} = useTranslation('facts');
  const {showSnackbar, showError} = useSnackbar();
  const {data: skills = []} = useDeclinedSkillsQuery();
  const mutation = useDeleteDeclinedSkillMutation();

  const deleteSkill = ({id, subject}) =>
    mutation.mutate(id, {
      onSuccess: () => showSnackbar(t('declined.deleted', {subject})),
      onError: showError,
    });

  if (skills.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel>{t('declined.title')}</SectionLabel>
      <ListCard>
        {skills.map(skill => (
          <ListRow
            key={skill.id}
            title={skill.subject}
            right={
              <Button
                compact
                variant="text"
                label={t('declined.askAgain')}
                accessibilityLabel={t('declined.askAgainAbout', {subject: skill.subject})}
                loading={mutation.isPending && mutation.variables === skill.id}
                onPress={() => deleteSkill(skill)}
              />
            }
            style={styles.row}
          />
        ))}
      </ListCard>
      <Hint>{t('declined.hint')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, marginTop: spacing.md},
  row: {paddingVertical: spacing.xs, paddingRight: spacing.sm},
});
