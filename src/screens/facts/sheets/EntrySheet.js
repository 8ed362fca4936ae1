import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, FormTextField, SegmentedControl, SwitchField} from '../../../components';
import {spacing} from '../../../theme';
import {createRandomId} from '../../../utils/createRandomId';
import {joinPartialDate, splitPartialDate} from '../../../utils/partialDates';
import {buildCardUpdate, getHeadingFields} from '../cards/cardModel';
import {PartialDateFields} from '../forms/PartialDateFields';
import {entrySchema} from '../forms/schemas';
import {FormSheet} from './FormSheet';
import {useFactForm} from './useFactForm';

const JOB_KINDS = ['experience', 'activity'];

function getEntryValues({type, entry = {}}) {
  const [organization, role] = getHeadingFields(type).map(name => entry[name] ?? '');
  const start = splitPartialDate(entry.startDate);
  const end = splitPartialDate(entry.endDate);
  return {
    type,
    organization,
    role,
    location: entry.location ?? '',
    startYear: String(start.year ?? ''),
    startMonth: start.month,
    endYear: String(end.year ?? ''),
    endMonth: end.month,
    isCurrent: Boolean(entry.startDate && !entry.endDate),
  };
}

function buildEntryFields(values) {
  const [organizationField, roleField] = getHeadingFields(values.type);
  const endDate = joinPartialDate({year: values.endYear, month: values.endMonth});
  return {
    ...(values.type !== 'education' && {kind: values.type}),
    [organizationField]: values.organization,
    [roleField]: values.role,
    location: values.location,
    startDate: joinPartialDate({year: values.startYear, month: values.startMonth}),
    endDate: values.isCurrent ? null : endDate,
  };
}

/** Edit the heading of `card.entry`, or add an entry of `card.type` when it is absent. */
export function EntrySheet({card, onSaved, ...sheetProps}) {
  const {t} = useTranslation('facts');
  const [entry] = useState(() => card.entry ?? {id: createRandomId(), confirmed: true});
  const formProps = useFactForm({
    initialValues: getEntryValues(card),
    validationSchema: entrySchema,
    buildUpdate: values =>
      buildCardUpdate({type: values.type, entry: {...entry, ...buildEntryFields(values)}}, []),
    onSaved: () => {
      onSaved(entry.id);
      sheetProps.onClose();
    },
  });
  const {form} = formProps;
  const {type, organization, role, isCurrent} = form.values;
  const getLabel = key => t(`entry.${type}.${key}`);

  return (
    <FormSheet
      title={getLabel(card.entry ? 'edit' : 'add')}
      deleteLabel={getLabel('delete')}
      {...formProps}
      {...sheetProps}>
      {type === 'education' ? null : (
        <SegmentedControl
          label={t('entry.kind')}
          options={JOB_KINDS.map(kind => ({value: kind, label: t(`entry.${kind}.kind`)}))}
          value={type}
          onChange={kind => form.setFieldValue('type', kind)}
        />
      )}
      <FormTextField
        form={form}
        name="organization"
        label={getLabel('organization')}
        autoCapitalize="words"
      />
      <FormTextField form={form} name="role" label={getLabel('role')} autoCapitalize="words" />
      {card.entry ? (
        <Button
          compact
          variant="text"
          icon="swap-vertical"
          label={getLabel('swap')}
          onPress={() => form.setValues({...form.values, organization: role, role: organization})}
          style={styles.swapButton}
        />
      ) : null}
      <FormTextField
        form={form}
        name="location"
        label={t('entry.location')}
        autoCapitalize="words"
      />
      <PartialDateFields form={form} prefix="start" />
      {isCurrent ? null : <PartialDateFields form={form} prefix="end" />}
      <SwitchField
        label={getLabel('isCurrent')}
        value={isCurrent}
        onChange={value => form.setFieldValue('isCurrent', value)}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swapButton: {alignSelf: 'flex-start', marginVertical: -spacing.sm, marginLeft: -spacing.sm},
});
