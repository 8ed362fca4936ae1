import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FormTextField, SelectField, SwitchField} from '../../../components';
import {createRandomId} from '../../../utils/createRandomId';
import {buildCardUpdate, getCardHeading} from '../cards/cardModel';
import {factSchema} from '../forms/schemas';
import {FormSheet} from './FormSheet';
import {useFactForm} from './useFactForm';

function buildDestinationOption(card) {
  const {title, subtitle} = getCardHeading(card);
  return {value: card.id, label: title, description: subtitle};
}

/** Edit `fact`, or add one to `card` when it is absent. `cards` are the possible destinations. */
export function FactSheet({card, fact, cards, ...sheetProps}) {
  const {t} = useTranslation('facts');
  const [id] = useState(() => fact?.id ?? createRandomId());
  const isOtherLine = card.type === 'otherLines';
  const destinations = cards.filter(({entry, type}) => entry || type === 'additional');

  const buildUpdate = ({text, isOnResume, cardId}) => {
    const destination = destinations.find(other => other.id === cardId) ?? card;
    const isEditedInPlace = fact && destination.id === card.id;
    const confirmed = isEditedInPlace ? fact.confirmed : (destination.entry?.confirmed ?? true);
    const singleLineText = text.trim().replace(/\s+/g, ' ');
    return buildCardUpdate(destination, [
      {...fact, id, text: singleLineText, isOnResume, confirmed},
    ]);
  };
  const formProps = useFactForm({
    initialValues: {
      text: fact?.text ?? '',
      isOnResume: fact?.isOnResume ?? true,
      cardId: isOtherLine ? 'additional' : card.id,
    },
    validationSchema: factSchema,
    buildUpdate,
    onSaved: sheetProps.onClose,
  });
  const {form} = formProps;
  const editTitle = isOtherLine ? t('otherLines.keepTitle') : t('fact.editTitle');

  return (
    <FormSheet
      title={fact ? editTitle : t('card.addFact')}
      deleteLabel={t('fact.delete')}
      {...formProps}
      {...sheetProps}>
      <FormTextField
        multiline
        autoFocus={!fact}
        form={form}
        name="text"
        label={t('fact.text')}
        hint={t('fact.hint')}
        inputStyle={styles.input}
      />
      {fact ? (
        <SelectField
          label={t('fact.destination')}
          options={destinations.map(buildDestinationOption)}
          value={form.values.cardId}
          onChange={cardId => form.setFieldValue('cardId', cardId)}
        />
      ) : null}
      <SwitchField
        label={t('fact.isOnResume')}
        hint={t('fact.isOnResumeHint')}
        value={form.values.isOnResume}
        onChange={isOnResume => form.setFieldValue('isOnResume', isOnResume)}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 160},
});
